// Who may see or do what in a plan's chat. Any active member of the community may use it.
import {Refusal} from '#core/refusals';
import {isBlocking} from '../blocks/access.js';
import {assertAdmin, assertMember} from '../communities/access.js';
import {findPlan, isOpen} from '../plans/access.js';

/** The plan with the user's membership, as `findPlan` gives it, if the user may read its chat. */
export async function findChat(ctx, user, planId) {
  const plan = await findPlan(ctx, user, planId);
  assertMember(plan);
  return plan;
}

/** The stored message and its plan, if the user may read that plan's chat. */
export async function findMessage(ctx, user, messageId) {
  const message = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (!message) throw new Refusal('not_found');
  return {message, plan: await findChat(ctx, user, message.planId)};
}

export async function assertCanSend(ctx, user, plan) {
  if (!isOpen(plan, ctx.now())) throw new Refusal('chat_archived');
  if (await isBlocking(ctx, plan.organizerId, user.id)) throw new Refusal('cannot_message');
}

export function assertCanDelete(plan, user, message) {
  if (message.authorId !== user.id) assertAdmin(plan);
}
