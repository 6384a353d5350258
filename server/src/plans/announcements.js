import {idsOf} from '../db/idsOf.js';
import {isAmong} from '../db/isAmong.js';
import {rooms} from '../live/createLive.js';
import {notify} from '../notices/notify.js';
import {SIGNED_UP, shareUrlOf} from './records.js';

/** Tells the community's open apps to read the plan again. */
export function announceChange(tx, {id: planId, communityId}) {
  tx.afterCommit(() =>
    tx.live.to(rooms.community(communityId)).emit('plan:changed', {planId, communityId}),
  );
}

function aboutPlan({settings}, plan) {
  const {id: planId, communityId, title, placeName, startsAt, endsAt, pricePyg} = plan;
  const facts = {placeName, startsAt, endsAt, pricePyg, url: shareUrlOf(settings, plan)};
  return {planId, communityId, title, facts};
}

/**
 * Tells the holder of each `{planId, userId}` about that one of `plans`. `news` is the notice's
 * `type`, and its `changes` if it has any.
 */
export function tell(tx, plans, rsvps, news) {
  const about = new Map(plans.map(plan => [plan.id, aboutPlan(tx, plan)]));
  return notify(
    tx,
    rsvps.map(({planId, userId}) => ({...news, ...about.get(planId), userId})),
  );
}

/** Tells everyone who is going or waiting, except whoever caused the news. */
export async function tellSignedUp(tx, plans, news, causedById) {
  const rsvps = await tx.db
    .selectFrom('rsvps')
    .select(['planId', 'userId'])
    .where(isAmong(tx, 'planId', idsOf(plans)))
    .where('state', 'in', SIGNED_UP)
    .execute();
  const others = rsvps.filter(({userId}) => userId !== causedById);
  await tell(tx, plans, others, news);
}
