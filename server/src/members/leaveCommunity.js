import {Refusal} from '#core/refusals';
import {findCommunity, isMember, lockCommunity} from '../communities/access.js';
import {communityOf} from '../communities/records.js';
import {dropMemberships} from '../communities/roster.js';
import {withdrawFromPlans} from '../plans/departures.js';
import {archiveCommunities} from './archive.js';

/** Leaves, or withdraws a request. A ban stays, and an owner who is alone archives the community. */
export const leaveCommunity = (ctx, user, communityId) =>
  ctx.transact(async tx => {
    const community = await lockCommunity(tx, user, communityId);
    if (!community.myStatus || community.myStatus === 'banned') return communityOf(community);
    const isOwner = community.ownerId === user.id;
    if (isOwner && community.memberCount > 1) throw new Refusal('hand_over_first');

    await dropMemberships(tx, [communityId], user.id);
    if (isMember(community)) await withdrawFromPlans(tx, user.id, {communityId});
    const reply = communityOf(await findCommunity(tx, user, communityId));
    if (!isOwner) return reply;
    await archiveCommunities(tx, [communityId], user.id);
    return {...reply, archived: true};
  });
