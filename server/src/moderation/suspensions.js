import {toIso} from '#core/time';
import {endSessions} from '../accounts/sessions.js';
import {descending, readPage} from '../db/paging.js';
import {withdrawEverywhere} from '../members/withdrawEverywhere.js';
import {personOf} from '../users/records.js';
import {assertRunsQueue} from './access.js';

const NEWEST_FIRST = [descending('suspendedAt', 'number'), descending('id', 'string')];

const setSuspendedAt = (ctx, userId, suspendedAt) =>
  ctx.db.updateTable('users').set({suspendedAt}).where('id', '=', userId).execute();

export async function suspend(tx, userId) {
  await setSuspendedAt(tx, userId, tx.now());
  await withdrawEverywhere(tx, userId);
  await endSessions(tx, userId);
}

export async function listSuspensions(ctx, user, page) {
  await assertRunsQueue(ctx, user);
  const suspended = ctx.db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoUrl', 'suspendedAt'])
    .where('suspendedAt', 'is not', null);
  return readPage(suspended, NEWEST_FIRST, page, row => ({
    userId: row.id,
    user: personOf(row.id, row),
    suspendedAt: toIso(row.suspendedAt),
  }));
}

/** They can sign in again. Their memberships and plans do not come back. */
export async function liftSuspension(ctx, user, userId) {
  await assertRunsQueue(ctx, user);
  await setSuspendedAt(ctx, userId, null);
}
