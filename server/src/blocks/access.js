import {sql} from 'kysely';

/** A `where` condition that drops rows whose author the viewer blocks. */
export const notBlockedBy = (viewerId, authorColumn) => eb =>
  eb.not(
    eb.exists(
      eb
        .selectFrom('blocks')
        .select('blocks.blockedId')
        .where('blocks.blockerId', '=', viewerId)
        .whereRef('blocks.blockedId', '=', authorColumn),
    ),
  );

/** Like `notBlockedBy`, for messages. They outlive their author's account, and so does a block. */
export const messageShownTo = viewerId => eb =>
  eb.and([
    notBlockedBy(viewerId, 'messages.authorId')(eb),
    sql`not exists (select 1 from hidden_messages where "userId" = ${viewerId} and "messageId" = messages.id)`,
  ]);

/** The ids of everyone who blocks this author, and so must not be sent their words. */
export async function blockersOf(ctx, authorId) {
  const rows = await ctx.db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockedId', '=', authorId)
    .execute();
  return rows.map(row => row.blockerId);
}

/** The ids of everyone whom this user blocks, always in the same order. */
export async function blockedBy(ctx, blockerId) {
  const rows = await ctx.db
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', blockerId)
    .orderBy('blockedId')
    .execute();
  return rows.map(row => row.blockedId);
}

export async function isBlocking(ctx, blockerId, blockedId) {
  const row = await ctx.db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();
  return row !== undefined;
}
