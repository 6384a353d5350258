import {Refusal} from '#core/refusals';
import {assertMember} from '../communities/access.js';
import {enterCommunity} from '../communities/membership.js';
import {assertOpen, assertVisible, findPlan} from './access.js';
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

/** With `joinCommunity` the user joins a public community too, or else neither. */
export async function joinPlan(ctx, user, planId, {joinCommunity} = {}) {
  await ctx.transact(async tx => {
    if (joinCommunity) {
      const {communityId} = await findPlan(tx, user, planId);
      await enterCommunity(tx, user, communityId);
    }
    const standing = await lockMyMembership(tx, user, planId);
    const plan = await lockPlan(tx, planId);
    assertMember(standing);
    assertOpen(plan, tx.now());
    if (!(await seat(tx, plan, user.id))) await assertNotRemoved(tx, planId, user.id);
  });
  return readPlan(ctx, user, planId);
}

export async function leavePlan(ctx, user, planId) {
  assertVisible(await findPlan(ctx, user, planId));
  await ctx.transact(async tx => {
    const plan = await lockPlan(tx, planId);
    assertOpen(plan, tx.now());
    if (plan.organizerId === user.id) throw new Refusal('organizer_must_stay');
    await unseat(tx, [plan], user.id, {state: 'left'});
  });
  return readPlan(ctx, user, planId);
}
