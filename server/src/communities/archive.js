import {isAmong} from '../db/isAmong.js';
import {cancelPlansWhere} from '../plans/cancelling.js';
import {decline} from './roster.js';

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
}
