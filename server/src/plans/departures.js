// What becomes of someone's plans and seats when their membership ends. Callers hold the
// community's lock and have already changed the membership, so no new join can slip in.
import {countRows} from '../db/countRows.js';
import {idsOf} from '../db/idsOf.js';
import {isAmong} from '../db/isAmong.js';
import {cancelPlansWhere} from './cancelling.js';
import {lockPlans} from './locks.js';
import {SIGNED_UP, unfinished} from './records.js';
import {unseat} from './seating.js';

const inCommunity = communityId => eb => eb('communityId', '=', communityId);
const organizedBy = userId => eb => eb('organizerId', '=', userId);

const signedUpBy = (db, userId) => eb =>
  eb(
    'id',
    'in',
    db
      .selectFrom('rsvps')
      .select('planId')
      .where('userId', '=', userId)
      .where('state', 'in', SIGNED_UP),
  );

const within = communityId => (communityId ? [inCommunity(communityId)] : []);

/**
 * Cancels the user's plans and frees their seats, in one community or with no `communityId` in all.
 * `bannedById` is the admin, if this is a ban. A plan that is over stays as it was.
 */
export async function withdrawFromPlans(tx, userId, {communityId, bannedById} = {}) {
  await cancelPlansWhere(
    tx,
    [...within(communityId), organizedBy(userId)],
    bannedById ? null : userId,
  );
  const plans = await lockPlans(tx, [
    ...within(communityId),
    signedUpBy(tx.db, userId),
    unfinished(tx.now()),
  ]);
  const outcome = bannedById ? {state: 'removed', removedByBan: 1} : {state: 'left'};
  await unseat(tx, plans, userId, outcome, bannedById);
}

/** For an account that is being deleted. Its RSVPs go with it, those of finished plans too. */
export const uncountAttendance = ({db}, userId) =>
  db
    .updateTable('plans')
    .set(eb => ({goingCount: eb('goingCount', '-', 1), version: eb('version', '+', 1)}))
    .where(
      'id',
      'in',
      db
        .selectFrom('rsvps')
        .select('planId')
        .where(eb => eb.and({userId, state: 'going'})),
    )
    .execute();

/** How many plans `withdrawFromPlans` would cancel, with those of `archivedIds`, and seats it would free. */
export async function countWithdrawal(ctx, userId, {communityId, archivedIds}) {
  const {db} = ctx;
  const open = [...within(communityId), unfinished(ctx.now())].reduce(
    (query, condition) => query.where(condition),
    db.selectFrom('plans'),
  );
  const isCancelled = eb =>
    eb.or([organizedBy(userId)(eb), isAmong(ctx, 'communityId', archivedIds)]);
  const cancelled = open.where(isCancelled);
  const others = db
    .selectFrom('rsvps')
    .select('userId')
    .distinct()
    .where('planId', 'in', cancelled.select('id'))
    .where('state', 'in', SIGNED_UP)
    .where('userId', '<>', userId);
  return {
    cancelledPlans: await countRows(cancelled),
    peopleInThosePlans: await countRows(db.selectFrom(others.as('others'))),
    signUps: await countRows(
      open.where(signedUpBy(db, userId)).where(eb => eb.not(isCancelled(eb))),
    ),
  };
}

/** Undoes the removals that a ban caused. Those by an organizer stay. */
export async function forgetBan(tx, communityId, userId) {
  const rsvps = await tx.db
    .updateTable('rsvps')
    .set({state: 'left', removedByBan: 0, droppedOut: 0, updatedAt: tx.now()})
    .where(eb => eb.and({userId, removedByBan: 1}))
    .where('planId', 'in', tx.db.selectFrom('plans').select('id').where(inCommunity(communityId)))
    .returning('planId as id')
    .execute();
  await lockPlans(tx, [isAmong(tx, 'id', idsOf(rsvps))]);
}
