import {toIso} from '#core/time';
import {personOf} from '../accounts/person.js';

export const selectMessages = db =>
  db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.authorId')
    .selectAll('messages')
    .select(['users.displayName', 'users.photoUrl']);

/** A plan's highest `seq` or `revision`. Whoever holds the plan's lock may take the next one. */
export async function latest(ctx, planId, counter) {
  const {highest} = await ctx.db
    .selectFrom('messages')
    .select(eb => eb.fn.max(counter).as('highest'))
    .where('planId', '=', planId)
    .executeTakeFirst();
  return highest ?? 0;
}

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
