import {Refusal} from '#core/refusals';
import {lockingRows} from '../db/lockingRows.js';
import {lockUser} from '../users/records.js';

/** For a caller who is about to gain a membership, which `withdrawEverywhere` must not miss. */
export async function lockCaller(tx, user) {
  const account = await lockUser(tx, {id: user.id});
  if (!account || account.suspendedAt) throw new Refusal('unauthenticated');
}

/** Every change to a community's memberships holds its row. `ids` is a list or a query. */
export const lockCommunityRows = (tx, ids) =>
  tx.db
    .selectFrom('communities')
    .select(['id', 'ownerId'])
    .where('id', 'in', ids)
    .orderBy('id')
    .$call(lockingRows(tx))
    .execute();
