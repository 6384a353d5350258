// An update that changes nothing is the row lock that both engines have.
import {Refusal} from '#core/refusals';

/** Keeps the account from being deleted or suspended. Gives nothing if it is already gone. */
export const lockUserRow = (tx, userId) =>
  tx.db
    .updateTable('users')
    .set(eb => ({language: eb.ref('language')}))
    .where('id', '=', userId)
    .returning('suspendedAt')
    .executeTakeFirst();

/** For a caller who is about to gain a membership, which `withdrawEverywhere` must not miss. */
export async function lockCaller(tx, user) {
  const account = await lockUserRow(tx, user.id);
  if (!account || account.suspendedAt) throw new Refusal('unauthenticated');
}

/** Every change to a community's memberships holds this lock. */
export const lockCommunityRow = (tx, communityId) =>
  tx.db
    .updateTable('communities')
    .set(eb => ({memberCount: eb.ref('memberCount')}))
    .where('id', '=', communityId)
    .returning(['id', 'name', 'ownerId'])
    .executeTakeFirst();
