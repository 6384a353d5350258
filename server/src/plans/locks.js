// Every change to a plan or to its seats holds the plan's row. The update that takes that lock also
// raises the plan's version, and gives the row as the last change left it.
import {Refusal} from '#core/refusals';
import {lockingRows} from '../db/lockingRows.js';
import {prepare} from '../db/prepare.js';
import {PLAN_COLUMNS} from './records.js';

const locking = db =>
  db
    .updateTable('plans')
    .set(eb => ({version: eb('version', '+', 1)}))
    .returning(PLAN_COLUMNS);

const lockById = prepare((db, {planId}) => locking(db).where('id', '=', planId));

export async function lockPlan(tx, planId) {
  const [plan] = await lockById(tx, {planId});
  if (!plan) throw new Refusal('plan_not_found');
  return plan;
}

/** Hold the plans' communities first, since the rows are locked in no set order. */
export const lockPlans = (tx, conditions) =>
  conditions.reduce((query, condition) => query.where(condition), locking(tx.db)).execute();

const lockMembership = prepare((db, {userId, planId}, engine) =>
  db
    .selectFrom('memberships')
    .select('status as myStatus')
    .where('userId', '=', userId)
    .where(
      'communityId',
      '=',
      db.selectFrom('plans').select('communityId').where('id', '=', planId),
    )
    .$call(lockingRows(engine)),
);

/** Keeps a ban or a departure from passing a join. Gives the user's membership of the community. */
export async function lockMyMembership(tx, user, planId) {
  const [membership] = await lockMembership(tx, {userId: user.id, planId});
  return membership ?? {myStatus: null};
}
