import {announceCommunity} from '../communities/editing.js';
import {decline} from '../communities/roster.js';
import {isAmong} from '../db/isAmong.js';
import {notify} from '../notices/notify.js';
import {cancelPlansWhere} from '../plans/cancelling.js';

/** Takes locked communities. Their members keep their memberships, to read the plans' chats. */
export async function archiveCommunities(tx, communityIds, ownerId) {
  if (!communityIds.length) return;
  const archived = await tx.db
    .updateTable('communities')
    .set({archivedAt: tx.now(), nameKey: null, ownerId: null, coverUrl: null})
    .where(isAmong(tx, 'id', communityIds))
    .returning(['id', 'name'])
    .execute();
  await cancelPlansWhere(tx, [isAmong(tx, 'communityId', communityIds)], ownerId);
  await decline(tx, archived);

  const names = new Map(archived.map(({id, name}) => [id, name]));
  const members = await tx.db
    .selectFrom('memberships')
    .select(['communityId', 'userId'])
    .where(isAmong(tx, 'communityId', communityIds))
    .where('status', '=', 'active')
    .execute();
  await notify(
    tx,
    members.map(member => ({...member, type: 'archived', title: names.get(member.communityId)})),
  );
  for (const id of communityIds) announceCommunity(tx, id);
}
