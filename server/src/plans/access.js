// Who may see or do what in a plan. `findPlan` gives the user's membership, so the checks of
// communities/access.js, such as `assertMember`, take its result too.
import {Refusal} from '#core/refusals';
import {assertCanRead, isMember} from '../communities/access.js';
import {MY_MEMBERSHIP, withMyMembership} from '../communities/records.js';

/** Refuses a plan that does not exist. Those of an archived community exist only for its members. */
export function assertFound(plan) {
  if (!plan || (plan.archivedAt && !isMember(plan))) throw new Refusal('plan_not_found');
}

/** The stored plan, with its community's `visibility` and the user's `myRole` and `myStatus`. */
export async function findPlan(ctx, user, planId) {
  const plan = await ctx.db
    .selectFrom('plans')
    .innerJoin('communities', 'communities.id', 'plans.communityId')
    .$call(withMyMembership(user.id))
    .selectAll('plans')
    .select(['communities.visibility', 'communities.archivedAt', ...MY_MEMBERSHIP])
    .where('plans.id', '=', planId)
    .executeTakeFirst();
  assertFound(plan);
  return plan;
}

export function assertVisible(plan) {
  assertFound(plan);
  assertCanRead(plan);
}

/** Neither ended nor cancelled. */
export const isOpen = ({status, endsAt}, now) => status === 'published' && now < endsAt;

export function assertOpen(plan, now) {
  if (plan.status === 'cancelled') throw new Refusal('plan_cancelled');
  if (!isOpen(plan, now)) throw new Refusal('plan_ended');
}

export function assertOrganizer(plan, user) {
  if (plan.organizerId !== user.id) throw new Refusal('organizer_only');
}
