import {Refusal} from '#core/refusals';
import {releaseUpcomingPlaces} from '../plans/departures.js';
import {assertNotBanned, findCommunity, isMember, lockCommunity} from './access.js';
import {archiveCommunities} from './archive.js';
import {readCommunity} from './browse.js';
import {lockCaller} from './locks.js';
import {communityOf} from './records.js';
import {admit, dropMemberships, recordRequest} from './roster.js';

/** Joins a public community, or asks to join one that needs approval. */
export async function enterCommunity(tx, user, communityId) {
  await lockCaller(tx, user);
  const community = await lockCommunity(tx, user, communityId);
  assertNotBanned(community);
  if (community.myStatus) return;
  if (community.visibility === 'public') await admit(tx, communityId, user.id);
  else await recordRequest(tx, communityId, user.id);
}

export async function joinCommunity(ctx, user, communityId) {
  await ctx.transact(tx => enterCommunity(tx, user, communityId));
  return readCommunity(ctx, user, communityId);
}

/** Leaves, or withdraws a request. A ban stays, and an owner who is alone archives the community. */
export const leaveCommunity = (ctx, user, communityId) =>
  ctx.transact(async tx => {
    const community = await lockCommunity(tx, user, communityId);
    if (!community.myStatus || community.myStatus === 'banned') return communityOf(community);
    const isOwner = community.ownerId === user.id;
    if (isOwner && community.memberCount > 1) throw new Refusal('hand_over_first');

    await dropMemberships(tx, [communityId], user.id);
    if (isMember(community)) await releaseUpcomingPlaces(tx, communityId, user.id);

    const reply = communityOf(await findCommunity(tx, user, communityId));
    if (!isOwner) return reply;
    await archiveCommunities(tx, [communityId], user.id);
    return {...reply, archived: true};
  });
