import {Refusal} from '#core/refusals';
import {lockUser} from '../accounts/users.js';

/** For a caller who is about to gain a membership, which `withdrawEverywhere` must not miss. */
export async function lockCaller(tx, user) {
  const account = await lockUser(tx, {id: user.id});
  if (!account || account.suspendedAt) throw new Refusal('unauthenticated');
}

/** Every change to a community's memberships holds this lock: an update that changes nothing. */
export const lockCommunityRow = (tx, communityId) =>
  tx.db
    .updateTable('communities')
    .set(eb => ({memberCount: eb.ref('memberCount')}))
    .where('id', '=', communityId)
    .returning(['id', 'name', 'ownerId'])
    .executeTakeFirst();
