import {Refusal} from '#core/refusals';
import {startAttempt, withCode} from './attempts.js';
import {assertNotBlocked, codesSent} from './counters.js';
import {assertGoodPassword, hashPassword, withPassword} from './passwords.js';
import {openSession} from './sessions.js';
import {accountOf, claimAccount} from './users.js';

/** Opens a session for a user who has proved who they are, and gives the reply that holds it. */
export async function admit(tx, client, {user, created}) {
  if (user.suspendedAt !== null) throw new Refusal('account_suspended');
  return {user: accountOf(tx, user), ...(await openSession(tx, user.id, client.device)), created};
}

/** The password waits in the attempt, and is used only if that attempt creates the account. */
export async function signUp(ctx, client, {email, password, language}) {
  assertGoodPassword('password', password, email);
  await assertNotBlocked(ctx, codesSent(ctx, email, client));
  const passwordHash = await hashPassword(password);
  return startAttempt(ctx, client, {email, purpose: 'signup', language, passwordHash});
}

const opensAccount = ({purpose}) => purpose === 'signup' || purpose === 'signin';

export const signInWithCode = (ctx, client, {attemptId, code}) =>
  withCode(ctx, client, {attemptId, code, fits: opensAccount}, async (tx, attempt) =>
    admit(tx, client, await claimAccount(tx, attempt)),
  );

export const signInWithPassword = (ctx, client, {email, password}) =>
  withPassword(ctx, {email, password, refusal: 'wrong_credentials'}, (tx, user) =>
    admit(tx, client, {user, created: false}),
  );
