// Every change to a plan or to its places holds the plan's row. An update takes that lock, and
// gives the row as the previous holder left it.
import {Refusal} from '#core/refusals';

const locking = tx =>
  tx.db
    .updateTable('plans')
    .set(eb => ({lastTicket: eb('lastTicket', '+', 1)}))
    .returningAll();

/** The row's `lastTicket` is the holder's own, and higher than that of anyone before. */
export async function lockPlan(tx, planId) {
  const plan = await locking(tx).where('id', '=', planId).executeTakeFirst();
  if (!plan) throw new Refusal('plan_not_found');
  return plan;
}

/** Hold the plans' communities first, since the rows are locked in no set order. */
export const lockPlans = (tx, condition) => locking(tx).where(condition).execute();

/** Keeps a ban or a departure from passing a join. Gives the user's standing in the community. */
export async function lockMyMembership(tx, user, planId) {
  const standing = await tx.db
    .updateTable('memberships')
    .set(eb => ({role: eb.ref('role')}))
    .where('userId', '=', user.id)
    .where('communityId', '=', eb =>
      eb.selectFrom('plans').select('communityId').where('id', '=', planId),
    )
    .returning('status as myStatus')
    .executeTakeFirst();
  return standing ?? {myStatus: null};
}
