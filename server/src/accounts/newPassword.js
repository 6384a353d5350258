import {queueMail} from '../mail/outbox.js';
import {holdAttempt, withCode} from './attempts.js';
import {clearCounters, wrongPasswords} from './counters.js';
import {assertGoodPassword, hashPassword} from './passwords.js';
import {withProof} from './proofs.js';
import {endOtherSessions, endSessions} from './sessions.js';
import {admit} from './signIn.js';
import {claimAccount} from './users.js';

async function replacePassword(tx, {id, email, language}, passwordHash) {
  await tx.db.updateTable('users').set({passwordHash}).where('id', '=', id).execute();
  await queueMail(tx, {to: email, language, kind: 'password_changed'});
}

const isReset = ({purpose}) => purpose === 'reset';

/** An address with no account gets one: the code has proved it, as it would in a sign-up. */
export async function resetPassword(ctx, client, {attemptId, code, password}) {
  const {email} = await holdAttempt(ctx, attemptId, isReset);
  assertGoodPassword('password', password, email);
  const passwordHash = await hashPassword(password);

  return withCode(ctx, client, {attemptId, code, fits: isReset}, async (tx, attempt) => {
    const {user, created} = await claimAccount(tx, {...attempt, passwordHash});
    await clearCounters(tx, wrongPasswords(tx, email));
    if (!created) {
      await replacePassword(tx, user, passwordHash);
      await endSessions(tx, user.id);
    }
    return admit(tx, client, {user: {...user, passwordHash}, created});
  });
}

export async function changePassword(ctx, caller, client, {newPassword, ...proof}) {
  assertGoodPassword('newPassword', newPassword, caller.email);
  const passwordHash = await hashPassword(newPassword);

  await withProof(ctx, caller, client, proof, async (tx, user) => {
    await clearCounters(tx, wrongPasswords(tx, user.email));
    await replacePassword(tx, user, passwordHash);
    await endOtherSessions(tx, caller);
  });
}
