import {Refusal} from '#core/refusals';
import {toIso} from '#core/time';
import {personOf} from '../accounts/person.js';
import {lockUser} from '../accounts/users.js';
import {ascending, descending, readPage} from '../db/paging.js';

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
  });

export const liftBlock = (ctx, user, blockedId) =>
  ctx.db
    .deleteFrom('blocks')
    .where(eb => eb.and({blockerId: user.id, blockedId}))
    .execute();
