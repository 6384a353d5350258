import {queueMail} from '../mail/outbox.js';
import {claimAccount, lockUser, updateUser} from '../users/records.js';
import {dropAttempts, holdAttempt, withCode} from './attempts.js';
import {clearCounters, wrongPasswords} from './counters.js';
import {assertGoodPassword, hashPassword} from './passwords.js';
import {withProof} from './proofs.js';
import {endOtherSessions, endSessions} from './sessions.js';
import {admit} from './signIn.js';

async function replacePassword(tx, {id, email, language}, passwordHash) {
  await updateUser(tx, id, {passwordHash});
  await clearCounters(tx, wrongPasswords(tx, email));
  // Whoever knew the old password may have begun to change the address.
  await dropAttempts(tx, {userId: id});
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
    await replacePassword(tx, user, passwordHash);
    await endOtherSessions(tx, caller);
  });
}

/** Sets the password that a sign-up offered. That sign-up's code is the proof. */
export const acceptPassword = (ctx, caller, {attemptId}) =>
  ctx.transact(async tx => {
    const isTheirs = ({purpose, userId}) => purpose === 'offer' && userId === caller.id;
    const {passwordHash} = await holdAttempt(tx, attemptId, isTheirs);
    await replacePassword(tx, await lockUser(tx, {id: caller.id}), passwordHash);
    await endOtherSessions(tx, caller);
  });
