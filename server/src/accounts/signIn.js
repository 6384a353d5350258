import {Refusal} from '#core/refusals';
import {accountOf, claimAccount} from '../users/records.js';
import {startAttempt, storeAttempt, withCode} from './attempts.js';
import {assertNotBlocked, codesSent} from './counters.js';
import {assertGoodPassword, hashPassword, withPassword} from './passwords.js';
import {openSession} from './sessions.js';

/** Opens a session for a user who has proved who they are, and gives the reply that holds it. */
export async function admit(tx, client, {user, created}) {
  if (user.suspendedAt !== null) throw new Refusal('account_suspended');
  return {user: accountOf(tx, user), ...(await openSession(tx, user.id, client.device)), created};
}

/** The password waits in the attempt, and is used only if that attempt creates the account. */
export async function signUp(ctx, client, {email, password, language, continues}) {
  assertGoodPassword('password', password, email);
  if (!continues) await assertNotBlocked(ctx, codesSent(ctx, email, client));
  const passwordHash = await hashPassword(password);
  return startAttempt(ctx, client, {email, purpose: 'signup', language, passwordHash, continues});
}

/** Someone signed up with a password on an account that has none. They decide whether it gets it. */
async function offerPassword(tx, user, attempt) {
  const {id} = await storeAttempt(tx, {...attempt, purpose: 'offer', userId: user.id});
  return {attemptId: id};
}

const opensAccount = ({purpose}) => purpose === 'signup' || purpose === 'signin';

export const signInWithCode = (ctx, client, {attemptId, code}) =>
  withCode(ctx, client, {attemptId, code, fits: opensAccount}, async (tx, attempt) => {
    const claimed = await claimAccount(tx, attempt);
    const session = await admit(tx, client, claimed);
    if (!attempt.passwordHash || claimed.user.passwordHash) return session;
    return {...session, passwordOffer: await offerPassword(tx, claimed.user, attempt)};
  });

export const signInWithPassword = (ctx, client, {email, password}) =>
  withPassword(ctx, {email, password, refusal: 'wrong_credentials'}, (tx, user) =>
    admit(tx, client, {user, created: false}),
  );
