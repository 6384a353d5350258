// An attempt is one request to prove an address. Its id goes to the device that asked and its code
// to the address, and it takes both to finish it.
import {randomUUID} from 'node:crypto';
import {CODE_TRIES} from '#core/limits';
import {Refusal} from '#core/refusals';
import {MINUTE, SECOND, toIso} from '#core/time';
import {lockingRows} from '../db/lockingRows.js';
import {queueMail} from '../mail/outbox.js';
import {codeOf} from './codes.js';
import {codesSent, holdCounters, transactCounting, wrongCodes} from './counters.js';
import {isSameSecret} from './seals.js';
import {findUser} from './users.js';

const LIFETIME = 10 * MINUTE;
const RESEND_WAIT = 30 * SECOND;

async function sendCode(tx, client, {id, email, purpose, language, expiresAt, resendAt}) {
  const countOne = await holdCounters(tx, codesSent(tx, email, client));
  await countOne();

  const user = await findUser(tx, {email});
  await queueMail(tx, {
    to: email,
    language: user?.language ?? language,
    kind: 'code',
    data: {attemptId: id, occasion: user && purpose === 'signup' ? 'known' : purpose},
    expiresAt,
  });
  return {attemptId: id, expiresAt: toIso(expiresAt), resendAt: toIso(resendAt)};
}

export function startAttempt(ctx, client, {email, purpose, language, passwordHash = null}) {
  const attempt = {
    id: randomUUID(),
    email,
    purpose,
    passwordHash,
    language: language ?? client.language,
    triesLeft: CODE_TRIES,
    resendAt: ctx.now() + RESEND_WAIT,
    expiresAt: ctx.now() + LIFETIME,
  };
  return ctx.transact(async tx => {
    await tx.db.insertInto('attempts').values(attempt).execute();
    return sendCode(tx, client, attempt);
  });
}

/** Locks an attempt that can still be finished and that `fits`, or refuses. */
export async function holdAttempt(ctx, attemptId, fits = () => true) {
  const attempt = await ctx.db
    .selectFrom('attempts')
    .selectAll()
    .where('id', '=', attemptId)
    .where('expiresAt', '>', ctx.now())
    .where('triesLeft', '>', 0)
    .$call(lockingRows(ctx))
    .executeTakeFirst();
  if (!attempt || !fits(attempt)) throw new Refusal('code_expired');
  return attempt;
}

const amend = (tx, {id}, changes) =>
  tx.db.updateTable('attempts').set(changes).where('id', '=', id).execute();

function resendCode(ctx, client, attemptId) {
  return ctx.transact(async tx => {
    const attempt = await holdAttempt(tx, attemptId);
    const wait = attempt.resendAt - tx.now();
    if (wait > 0) throw new Refusal('resend_too_soon', {retryAfter: Math.ceil(wait / SECOND)});

    const resendAt = tx.now() + RESEND_WAIT;
    await amend(tx, attempt, {resendAt});
    return sendCode(tx, client, {...attempt, resendAt});
  });
}

export function requestCode(ctx, client, {attemptId, email, purpose, language}) {
  if (attemptId) return resendCode(ctx, client, attemptId);
  if (!email) throw Refusal.fields({email: 'required'});
  return startAttempt(ctx, client, {email, purpose, language});
}

/** Spends the code and runs `act(tx, attempt)` together, so an action that fails spends nothing. */
export function withCode(ctx, client, {attemptId, code, fits}, act) {
  return transactCounting(ctx, async tx => {
    const attempt = await holdAttempt(tx, attemptId, fits);
    const countOne = await holdCounters(tx, wrongCodes(tx, attempt.email, client));
    if (!isSameSecret(code, codeOf(tx, attempt.id))) {
      const triesLeft = attempt.triesLeft - 1;
      await amend(tx, attempt, {triesLeft});
      await countOne();
      return new Refusal('wrong_code', {triesLeft});
    }
    await tx.db.deleteFrom('attempts').where('id', '=', attempt.id).execute();
    return act(tx, attempt);
  });
}

export const purgeExpiredAttempts = ctx =>
  ctx.db.deleteFrom('attempts').where('expiresAt', '<=', ctx.now()).execute();
