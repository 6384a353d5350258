// An attempt is one request to prove an address. Its id goes to the device that asked and its code
// to the address, and it takes both to finish it.
import {randomUUID} from 'node:crypto';
import {CODE_TRIES} from '#core/limits';
import {Refusal} from '#core/refusals';
import {MINUTE, SECOND, toIso} from '#core/time';
import {lockingRows} from '../db/lockingRows.js';
import {shape} from '../http/replySchemas.js';
import {queueMail} from '../mail/outbox.js';
import {isSameSecret} from '../seals.js';
import {findUser} from '../users/records.js';
import {codeOf} from './codes.js';
import {codesSent, holdCounters, transactCounting, wrongCodes} from './counters.js';

const LIFETIME = 10 * MINUTE;
const RESEND_WAIT = 30 * SECOND;

export const ATTEMPT = shape.record({
  attemptId: shape.id,
  expiresAt: shape.time,
  resendAt: shape.time,
});

const attemptOf = ({id, expiresAt, resendAt}) => ({
  attemptId: id,
  expiresAt: toIso(expiresAt),
  resendAt: toIso(resendAt),
});

export const amendAttempt = (ctx, id, changes) =>
  ctx.db.updateTable('attempts').set(changes).where('id', '=', id).execute();

/** `match` is `{id}`, `{email}` or `{userId}`. */
export const dropAttempts = (ctx, match) =>
  ctx.db
    .deleteFrom('attempts')
    .where(eb => eb.and(match))
    .execute();

async function sendCode(tx, client, attempt) {
  const {id, email, purpose, language, expiresAt} = attempt;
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
  return attemptOf(attempt);
}

export async function storeAttempt(
  tx,
  {email, purpose, language, passwordHash = null, userId = null},
) {
  const attempt = {
    id: randomUUID(),
    email,
    purpose,
    passwordHash,
    userId,
    language,
    delivery: 'waiting',
    triesLeft: CODE_TRIES,
    resendAt: tx.now() + RESEND_WAIT,
    expiresAt: tx.now() + LIFETIME,
  };
  await tx.db.insertInto('attempts').values(attempt).execute();
  return attempt;
}

const selectUnfinished = (ctx, id) =>
  ctx.db
    .selectFrom('attempts')
    .selectAll()
    .where('id', '=', id)
    .where('expiresAt', '>', ctx.now())
    .where('triesLeft', '>', 0);

const lockAttempt = (ctx, id) =>
  selectUnfinished(ctx, id).$call(lockingRows(ctx)).executeTakeFirst();

/** If the attempt that it `continues` has the same address and purpose, its code stays the one. */
export const startAttempt = (ctx, client, {continues, ...wanted}) =>
  ctx.transact(async tx => {
    const earlier = continues && (await lockAttempt(tx, continues));
    if (earlier?.email === wanted.email && earlier.purpose === wanted.purpose) {
      await amendAttempt(tx, earlier.id, {passwordHash: wanted.passwordHash ?? null});
      return attemptOf(earlier);
    }
    const language = wanted.language ?? client.language;
    return sendCode(tx, client, await storeAttempt(tx, {...wanted, language}));
  });

/** Every address is sent a code, so this says nothing of whether it has an account. */
export async function readDelivery(ctx, attemptId) {
  const attempt = await selectUnfinished(ctx, attemptId).executeTakeFirst();
  if (!attempt) throw new Refusal('code_expired');
  return {delivery: attempt.delivery};
}

/** Locks an attempt that can still be finished and that `fits`, or refuses. */
export async function holdAttempt(ctx, attemptId, fits = () => true) {
  const attempt = await lockAttempt(ctx, attemptId);
  if (!attempt || !fits(attempt)) throw new Refusal('code_expired');
  return attempt;
}

function resendCode(ctx, client, attemptId) {
  return ctx.transact(async tx => {
    // An offered password waits in an attempt that has no code.
    const attempt = await holdAttempt(tx, attemptId, ({purpose}) => purpose !== 'offer');
    const wait = attempt.resendAt - tx.now();
    if (wait > 0) throw new Refusal('resend_too_soon', {retryAfter: Math.ceil(wait / SECOND)});

    const resendAt = tx.now() + RESEND_WAIT;
    await amendAttempt(tx, attemptId, {resendAt, delivery: 'waiting'});
    return sendCode(tx, client, {...attempt, resendAt});
  });
}

export function requestCode(ctx, client, {attemptId, ...wanted}) {
  if (attemptId) return resendCode(ctx, client, attemptId);
  if (!wanted.email) throw Refusal.fields({email: 'required'});
  return startAttempt(ctx, client, wanted);
}

/** Spends the code and runs `act(tx, attempt)` together, so an action that fails spends nothing. */
export function withCode(ctx, client, {attemptId, code, fits}, act) {
  return transactCounting(ctx, async tx => {
    const attempt = await holdAttempt(tx, attemptId, fits);
    const countOne = await holdCounters(tx, wrongCodes(tx, attempt.email, client));
    if (!isSameSecret(code, codeOf(tx, attempt.id))) {
      const triesLeft = attempt.triesLeft - 1;
      await amendAttempt(tx, attemptId, {triesLeft});
      await countOne();
      return new Refusal('wrong_code', {triesLeft});
    }
    await dropAttempts(tx, {id: attemptId});
    return act(tx, attempt);
  });
}

export const purgeExpiredAttempts = ctx =>
  ctx.db.deleteFrom('attempts').where('expiresAt', '<=', ctx.now()).execute();
