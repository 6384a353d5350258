import {idsOf} from '../db/idsOf.js';
import {isAmong} from '../db/isAmong.js';
import {assertOpen, assertOrganizer, isOpen} from './access.js';
import {tellSignedUp} from './announcements.js';
import {readPlan} from './detail.js';
import {announceChange} from './liveChanges.js';
import {lockPlan, lockPlans} from './locks.js';
import {unfinished} from './records.js';

const HIDDEN_TEXT = {title: '', description: '', placeName: ''};

async function cancel(tx, plans, causedById) {
  if (!plans.length) return;
  await tx.db
    .updateTable('plans')
    .set({status: 'cancelled', cancelledAt: tx.now()})
    .where(isAmong(tx, 'id', idsOf(plans)))
    .execute();
  await tellSignedUp(tx, plans, {type: 'cancelled'}, causedById);
  for (const plan of plans) announceChange(tx, plan, {isEdited: true});
}

export async function cancelPlan(ctx, user, planId) {
  await ctx.transact(async tx => {
    const plan = await lockPlan(tx, planId);
    assertOrganizer(plan, user);
    if (plan.status === 'cancelled') return;
    assertOpen(plan, tx.now());
    await cancel(tx, [plan], user.id);
  });
  return readPlan(ctx, user, planId);
}

/** Cancels the unfinished plans that meet every one of `conditions`. `causedById` is not told. */
export async function cancelPlansWhere(tx, conditions, causedById) {
  await cancel(tx, await lockPlans(tx, [...conditions, unfinished(tx.now())]), causedById);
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
    if (!isOpen(plan, tx.now())) return announceChange(tx, plan, {isEdited: true});

    // The notices must not spread the text that was removed, so they name the community.
    const {name} = await tx.db
      .selectFrom('communities')
      .select('name')
      .where('id', '=', plan.communityId)
      .executeTakeFirstOrThrow();
    await cancel(tx, [{...plan, ...HIDDEN_TEXT, title: name}]);
  });
