import {assertOpen, assertOrganizer} from './access.js';
import {readPlan} from './detail.js';
import {lockPlan} from './locks.js';

/** Runs `work(tx, plan)` on the user's own unfinished plan, locked, and gives the plan after it. */
export async function asOrganizer(ctx, user, planId, work) {
  await ctx.transact(async tx => {
    const plan = await lockPlan(tx, planId);
    assertOrganizer(plan, user);
    assertOpen(plan, tx.now());
    await work(tx, plan);
  });
  return readPlan(ctx, user, planId);
}
