// What is counted against an email address, whether or not it has an account. A counter's id is a
// keyed hash, so the table names no address and no client.
import {Refusal} from '#core/refusals';
import {DAY, HOUR, MINUTE, SECOND} from '#core/time';
import {idsOf} from '../db/idsOf.js';

const FREE_PASSWORD_TRIES = 5;
const FIRST_WAIT = 30 * SECOND;
const LONGEST_WAIT = 15 * MINUTE;

/** `limit` events in a window that opens with the first of them. */
const quota = (limit, window) => (count, now, expiry) => {
  const expiresAt = count === 1 ? now + window : expiry;
  return {expiresAt, blockedUntil: count < limit ? 0 : expiresAt};
};

function growingWait(count, now) {
  const excess = count - FREE_PASSWORD_TRIES;
  const wait = Math.min(FIRST_WAIT * 2 ** excess, LONGEST_WAIT);
  return {expiresAt: now + DAY, blockedUntil: excess < 0 ? 0 : now + wait};
}

const counter = (ctx, refusal, subject, rule) => ({
  id: ctx.sign('counter', JSON.stringify([refusal, ...subject])).toString('base64url'),
  refusal,
  rule,
});

// One client's share is well under the whole, so that one stranger cannot lock the owner out.
export const codesSent = (ctx, email, client) => [
  counter(ctx, 'too_many_codes', [email, client.network], quota(6, HOUR)),
  counter(ctx, 'too_many_codes', [email], quota(20, HOUR)),
];

export const wrongCodes = (ctx, email, client) => [
  counter(ctx, 'too_many_wrong_codes', [email, client.network], quota(15, DAY)),
  counter(ctx, 'too_many_wrong_codes', [email], quota(100, DAY)),
];

export const wrongPasswords = (ctx, email) => [
  counter(ctx, 'too_many_passwords', [email], growingWait),
];

function refuseIfBlocked(ctx, [{refusal}], rows) {
  const wait = Math.max(...rows.map(row => row.blockedUntil)) - ctx.now();
  if (wait > 0) throw new Refusal(refusal, {retryAfter: Math.ceil(wait / SECOND)});
}

/** An early look that saves costly work. Only `holdCounters` stands up to parallel requests. */
export async function assertNotBlocked(ctx, counters) {
  const rows = await ctx.db
    .selectFrom('counters')
    .select('blockedUntil')
    .where('id', 'in', idsOf(counters))
    .execute();
  refuseIfBlocked(ctx, counters, rows);
}

/** Locks the counters for this transaction, refuses if one is blocked, and gives `countOne()`. */
export async function holdCounters(tx, counters) {
  const rows = await tx.db
    .insertInto('counters')
    .values(counters.map(({id}) => ({id, count: 0, blockedUntil: 0, expiresAt: 0})))
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(eb => ({count: eb.ref('counters.count')})),
    )
    .returningAll()
    .execute();
  refuseIfBlocked(tx, counters, rows);

  return async function countOne() {
    const now = tx.now();
    for (const {id, rule} of counters) {
      const row = rows.find(held => held.id === id);
      const count = row.expiresAt > now ? row.count + 1 : 1;
      await tx.db
        .updateTable('counters')
        .set({count, ...rule(count, now, row.expiresAt)})
        .where('id', '=', id)
        .execute();
    }
  };
}

export const clearCounters = (tx, counters) =>
  tx.db.deleteFrom('counters').where('id', 'in', idsOf(counters)).execute();

export const purgeExpiredCounters = ctx =>
  ctx.db.deleteFrom('counters').where('expiresAt', '<=', ctx.now()).execute();

/** A transaction whose `work` may return a refusal, to be thrown once the failure is on record. */
export async function transactCounting(ctx, work) {
  const outcome = await ctx.transact(work);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
