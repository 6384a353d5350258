import {notifyOfQueue} from '../notices/notify.js';
import {assertNotBanned, lockCommunity} from './access.js';
import {readCommunity} from './browse.js';
import {lockCaller} from './locks.js';
import {findAdmins} from './queues.js';
import {admit, recordRequest} from './roster.js';

/** Joins a public community, or asks to join one that needs approval. */
export async function enterCommunity(tx, user, communityId) {
  await lockCaller(tx, user);
  const community = await lockCommunity(tx, user, communityId);
  assertNotBanned(community);
  if (community.myStatus) return;
  if (community.visibility === 'public') return admit(tx, communityId, user.id);

  await recordRequest(tx, communityId, user.id);
  const adminIds = (await findAdmins(tx, [communityId])).map(({userId}) => userId);
  await notifyOfQueue(tx, adminIds, {type: 'requested', communityId, title: community.name});
}

export async function joinCommunity(ctx, user, communityId) {
  await ctx.transact(tx => enterCommunity(tx, user, communityId));
  return readCommunity(ctx, user, communityId);
}
