import {Refusal} from '#core/refusals';
import {toIso} from '#core/time';
import {ascending, descending, readPage} from '../db/paging.js';
import {announceTo} from '../live/createLive.js';
import {lockUser, personOf} from '../users/records.js';

const NEWEST_FIRST = [descending('blocks.createdAt', 'number'), ascending('blockedId', 'string')];

export function listBlocks(ctx, user, page) {
  const blocks = ctx.db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blockerId', 'blockedId', 'blocks.createdAt', 'displayName', 'photoUrl'])
    .where('blockerId', '=', user.id);
  return readPage(blocks, NEWEST_FIRST, page, row => ({
    blockerId: row.blockerId,
    blockedId: row.blockedId,
    user: personOf(row.blockedId, row),
    createdAt: toIso(row.createdAt),
  }));
}

export const addBlock = (ctx, user, blockedId) =>
  ctx.transact(async tx => {
    if (blockedId === user.id) throw new Refusal('forbidden');
    const blocked = await lockUser(tx, {id: blockedId});
    if (!blocked?.displayName) throw new Refusal('not_found');
    await tx.db
      .insertInto('blocks')
      .values({blockerId: user.id, blockedId, createdAt: tx.now()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    announceTo(tx, user.id, 'blocks:changed', {userId: blockedId});
  });

export async function liftBlock(ctx, user, blockedId) {
  await ctx.db
    .deleteFrom('blocks')
    .where(eb => eb.and({blockerId: user.id, blockedId}))
    .execute();
  announceTo(ctx, user.id, 'blocks:changed', {userId: blockedId});
}

/** For an account that is being deleted, whose messages are about to lose their author. */
export const keepMessagesHidden = ({db}, authorId) =>
  db
    .insertInto('hidden_messages')
    .columns(['userId', 'messageId'])
    .expression(
      db
        .selectFrom('blocks')
        .innerJoin('messages', 'authorId', 'blockedId')
        .select(['blockerId', 'messages.id'])
        .where('blockedId', '=', authorId),
    )
    .execute();
