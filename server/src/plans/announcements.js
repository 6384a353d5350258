import {rooms} from '../live/createLive.js';
import {notify} from '../notices/notify.js';
import {SIGNED_UP, shareUrlOf} from './records.js';

/** Tells the community's open apps to read the plan again. */
export function announceChange(tx, {id: planId, communityId}) {
  tx.afterCommit(() =>
    tx.live.to(rooms.community(communityId)).emit('plan:changed', {planId, communityId}),
  );
}

/** `news` is the notice's `type`, and its `changes` if it has any. */
export function tellAboutPlan(tx, userIds, plan, news) {
  const {id: planId, communityId, title, placeName, startsAt, endsAt, pricePyg} = plan;
  const facts = {placeName, startsAt, endsAt, pricePyg, url: shareUrlOf(tx.settings, plan)};
  return notify(tx, userIds, {...news, planId, communityId, title}, facts);
}

/** Tells everyone who is going or waiting, except whoever caused the news. */
export async function tellSignedUp(tx, plan, news, causedById) {
  const rsvps = await tx.db
    .selectFrom('rsvps')
    .select('userId')
    .where('planId', '=', plan.id)
    .where('state', 'in', SIGNED_UP)
    .execute();
  const userIds = rsvps.map(({userId}) => userId).filter(userId => userId !== causedById);
  await tellAboutPlan(tx, userIds, plan, news);
}
