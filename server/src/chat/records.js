import {toIso} from '#core/time';
import {lockingRows} from '../db/lockingRows.js';
import {shape} from '../http/replySchemas.js';
import {PLAN_COLUMNS} from '../plans/records.js';
import {PERSON, personOf} from '../users/records.js';

export const selectMessages = db =>
  db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.authorId')
    .selectAll('messages')
    .select(['users.displayName', 'users.photoUrl']);

/** A plan's highest `seq` or `revision`. Whoever holds the chat's lock may take the next one. */
export async function latest(ctx, planId, counter) {
  const {highest} = await ctx.db
    .selectFrom('messages')
    .select(eb => eb.fn.max(counter).as('highest'))
    .where('planId', '=', planId)
    .executeTakeFirst();
  return highest ?? 0;
}

/** Holds these plans' rows without raising their versions. `planIds` is a list or a query. */
export const lockChats = (tx, planIds) =>
  tx.db
    .selectFrom('plans')
    .select(PLAN_COLUMNS)
    .where('id', 'in', planIds)
    .orderBy('id')
    .$call(lockingRows(tx))
    .execute();

export const MESSAGE = shape.record({
  id: shape.id,
  planId: shape.id,
  authorId: shape.orNull(shape.id),
  author: shape.orNull(PERSON),
  clientId: shape.text,
  seq: shape.integer,
  revision: shape.integer,
  text: shape.text,
  status: shape.choice('visible', 'deleted'),
  removedByModerator: shape.flag,
  createdAt: shape.time,
});

export const messageOf = row => ({
  id: row.id,
  planId: row.planId,
  authorId: row.authorId,
  author: personOf(row.authorId, row),
  clientId: row.clientId,
  seq: row.seq,
  revision: row.revision,
  text: row.text,
  status: row.status,
  removedByModerator: Boolean(row.removedByModerator),
  createdAt: toIso(row.createdAt),
});
