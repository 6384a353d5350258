import {assertAdmin, findCommunity} from '../communities/access.js';
import {idsOf} from '../db/idsOf.js';
import {shape} from '../http/replySchemas.js';
import {countWithdrawal} from '../plans/departures.js';
import {oldestModerator} from './withdrawEverywhere.js';

export const DEPARTURE = shape.record({
  cancelledPlans: shape.integer,
  peopleInThosePlans: shape.integer,
  signUps: shape.integer,
  handedOverCommunities: shape.integer,
  archivedCommunities: shape.integer,
});

/** Counts what would follow if the user went: from one community, or with no `communityId` from all. */
export async function previewDeparture(ctx, userId, communityId) {
  const owned = await ctx.db
    .selectFrom('communities')
    .select(eb => ['id', oldestModerator(eb).as('heirId')])
    .where(eb => eb.and({ownerId: userId, id: communityId}))
    .execute();
  const archivedIds = idsOf(owned.filter(({heirId}) => !heirId));
  return {
    ...(await countWithdrawal(ctx, userId, {communityId, archivedIds})),
    handedOverCommunities: owned.length - archivedIds.length,
    archivedCommunities: archivedIds.length,
  };
}

export async function previewMemberDeparture(ctx, user, communityId, userId) {
  const community = await findCommunity(ctx, user, communityId);
  if (userId !== user.id) assertAdmin(community);
  return previewDeparture(ctx, userId, communityId);
}
