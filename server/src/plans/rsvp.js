import {changedTerms, isSignedUp, othersWaiting} from '#core/planRules';
import {Refusal} from '#core/refusals';
import {assertMember} from '../communities/access.js';
import {enterCommunity} from '../communities/membership.js';
import {assertOpen, findPlan} from './access.js';
import {readPlan} from './detail.js';
import {lockMyMembership, lockPlan} from './locks.js';
import {seat, unseat} from './seating.js';

async function assertNotRemoved(tx, planId, userId) {
  const removal = await tx.db
    .selectFrom('rsvps')
    .select('state')
    .where(eb => eb.and({planId, userId, state: 'removed'}))
    .executeTakeFirst();
  if (removal) throw new Refusal('removed_from_plan');
}

function termsSeen(plan, seen) {
  const {seenStartsAt: start, seenEndsAt: end} = seen;
  return {
    pricePyg: seen.seenPricePyg ?? plan.pricePyg,
    startsAt: start ? Date.parse(start) : plan.startsAt,
    endsAt: end ? Date.parse(end) : plan.endsAt,
    placeName: seen.seenPlaceName ?? plan.placeName,
    lat: seen.seenLat ?? plan.lat,
    lng: seen.seenLng ?? plan.lng,
  };
}

/** Runs `work(tx)` and gives the plan. A `plan_changed` refusal holds it too, for another look. */
async function changeSeat(ctx, user, planId, work) {
  await ctx.transact(work).catch(async error => {
    if (error.code === 'plan_changed') error.details.plan = await readPlan(ctx, user, planId);
    throw error;
  });
  return readPlan(ctx, user, planId);
}

/** With `joinCommunity` the user joins a public community too, or else neither. */
export const joinPlan = (ctx, user, planId, {joinCommunity, ...seen} = {}) =>
  changeSeat(ctx, user, planId, async tx => {
    if (joinCommunity) {
      const {communityId} = await findPlan(tx, user, planId);
      await enterCommunity(tx, user, communityId);
    }
    const membership = await lockMyMembership(tx, user, planId);
    const plan = await lockPlan(tx, planId);
    assertMember(membership);
    assertOpen(plan, tx.now());
    if (!(await seat(tx, plan, user.id))) return assertNotRemoved(tx, planId, user.id);
    // After the seat, so that repeating a join that went through still succeeds.
    if (changedTerms(termsSeen(plan, seen), plan).length) throw new Refusal('plan_changed');
  });

/** Whether leaving would give up more than the person knew of. */
const isNewsTo = ({seenState, seenOthersWaiting}, plan) =>
  isSignedUp(plan) &&
  ((seenState && seenState !== plan.myRsvp.state) ||
    (seenOthersWaiting === false && othersWaiting(plan) > 0));

export const leavePlan = (ctx, user, planId, seen = {}) =>
  changeSeat(ctx, user, planId, async tx => {
    const plan = await lockPlan(tx, planId);
    const current = await readPlan(tx, user, planId);
    assertOpen(plan, tx.now());
    if (plan.organizerId === user.id) throw new Refusal('organizer_must_stay');
    if (isNewsTo(seen, current)) throw new Refusal('plan_changed');
    await unseat(tx, [plan], user.id, {state: 'left'});
  });
