import {cancelPlansOf} from '../plans/cancelling.js';
import {decline, listRequesters} from './roster.js';

/** Takes a locked community. Its members keep their memberships, to read its plans' chats. */
export async function archiveCommunity(tx, community) {
  await tx.db
    .updateTable('communities')
    .set({archivedAt: tx.now(), nameKey: null, ownerId: null, coverUrl: null})
    .where('id', '=', community.id)
    .execute();
  await cancelPlansOf(tx, {communityId: community.id}, community.ownerId);
  for (const userId of await listRequesters(tx, community.id)) await decline(tx, community, userId);
}
