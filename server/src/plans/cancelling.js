import {assertOpen, assertOrganizer, isOpen} from './access.js';
import {announceChange, tellSignedUp} from './announcements.js';
import {readPlan} from './detail.js';
import {lockPlan, lockPlans} from './locks.js';
import {unfinished} from './records.js';

const HIDDEN_TEXT = {title: '', description: '', placeName: ''};

async function cancel(tx, plan, causedById) {
  await tx.db
    .updateTable('plans')
    .set({status: 'cancelled', cancelledAt: tx.now()})
    .where('id', '=', plan.id)
    .execute();
  await tellSignedUp(tx, plan, {type: 'cancelled'}, causedById);
  announceChange(tx, plan);
}

export async function cancelPlan(ctx, user, planId) {
  await ctx.transact(async tx => {
    const plan = await lockPlan(tx, planId);
    assertOrganizer(plan, user);
    if (plan.status === 'cancelled') return;
    assertOpen(plan, tx.now());
    await cancel(tx, plan, user.id);
  });
  return readPlan(ctx, user, planId);
}

/** Cancels the unfinished plans whose columns equal `match`. `causedById` is not told. */
export async function cancelPlansOf(tx, match, causedById) {
  const plans = await lockPlans(tx, eb => eb.and([eb.and(match), unfinished(tx.now())(eb)]));
  for (const plan of plans) await cancel(tx, plan, causedById);
}

/** Erases a plan's text, and cancels it if it is unfinished. The caller decides who may. */
export const removePlanAsModerator = (ctx, planId) =>
  ctx.transact(async tx => {
    const plan = await lockPlan(tx, planId);
    await tx.db
      .updateTable('plans')
      .set({...HIDDEN_TEXT, removedByModerator: 1})
      .where('id', '=', planId)
      .execute();
    if (!isOpen(plan, tx.now())) return announceChange(tx, plan);

    // The notices must not spread the text that was removed, so they name the community.
    const {name} = await tx.db
      .selectFrom('communities')
      .select('name')
      .where('id', '=', plan.communityId)
      .executeTakeFirstOrThrow();
    await cancel(tx, {...plan, ...HIDDEN_TEXT, title: name});
  });
