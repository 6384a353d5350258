// The only code that gives and takes seats. Every function takes plans that are locked.
import {sql} from 'kysely';
import {seatsLeft} from '#core/planRules';
import {DAY} from '#core/time';
import {idsOf} from '../db/idsOf.js';
import {isAmong} from '../db/isAmong.js';
import {prepare} from '../db/prepare.js';
import {isOpen} from './access.js';
import {emailCalendarEntries, tell} from './announcements.js';
import {announceChange} from './liveChanges.js';
import {PLAN_COLUMNS, POSITION, SIGNED_UP} from './records.js';

const saveRsvp = prepare((db, {planId, userId, ...rsvp}) =>
  db
    .insertInto('rsvps')
    .values({planId, userId, ...rsvp})
    .onConflict(conflict =>
      conflict.columns(['planId', 'userId']).doUpdateSet(rsvp).where('rsvps.state', '=', 'left'),
    )
    .returning('state'),
);

const countOneMore = prepare((db, {planId}) =>
  db
    .updateTable('plans')
    .set(eb => ({goingCount: eb('goingCount', '+', 1)}))
    .where('id', '=', planId),
);

/**
 * Gives the user a seat, or the back of the line. It changes nothing, and gives false, for
 * someone who is already signed up or was removed.
 */
export async function seat(tx, plan, userId) {
  // The version is higher than at any earlier join, so it orders the line.
  const {id: planId, version: ticket} = plan;
  const state = seatsLeft(plan) > 0 ? 'going' : 'waitlisted';
  const [seated] = await saveRsvp(tx, {
    planId,
    userId,
    state,
    ticket,
    droppedOut: 0,
    updatedAt: tx.now(),
  });
  if (!seated) return false;
  if (state === 'going') {
    await countOneMore(tx, {planId});
    await emailCalendarEntries(tx, [plan], userId, 'seated');
  }
  announceChange(tx, plan, {userIds: [userId]});
  return true;
}

const GOING_COUNT = sql`(select count(*) from rsvps where "planId" = plans.id and state = 'going')`;

/** Gives the plans of these RSVPs, with their counts made true. */
function recount(tx, rsvps) {
  const planIds = rsvps.map(({planId}) => planId);
  return tx.db
    .updateTable('plans')
    .set({goingCount: GOING_COUNT})
    .where(isAmong(tx, 'id', planIds))
    .returning(PLAN_COLUMNS)
    .execute();
}

function selectNextInLine(tx, plans) {
  const line = tx.db
    .selectFrom('rsvps')
    .select(['planId', 'userId', POSITION])
    .where(isAmong(tx, 'planId', idsOf(plans)))
    .where('state', '=', 'waitlisted');
  return tx.db
    .selectFrom(line.as('line'))
    .innerJoin('plans', 'plans.id', 'line.planId')
    .select(['planId', 'userId'])
    .where(sql`(capacity is null or "goingCount" + position <= capacity)`);
}

/** Fills every free seat from the front of its plan's line, whatever freed it. Gives the RSVPs. */
export async function fillFreeSeats(tx, plans) {
  const withRoom = plans.filter(plan => seatsLeft(plan) > 0 && isOpen(plan, tx.now()));
  if (!withRoom.length) return [];
  const promoted = await tx.db
    .updateTable('rsvps')
    .set({state: 'going', updatedAt: tx.now()})
    .where(eb => eb(eb.refTuple('planId', 'userId'), 'in', selectNextInLine(tx, withRoom)))
    .returning(['planId', 'userId'])
    .execute();
  if (promoted.length) await tell(tx, await recount(tx, promoted), promoted, {type: 'promoted'});
  for (const {planId: id, userId} of promoted)
    announceChange(tx, {id}, {userIds: [userId], isLineMoved: true});
  return promoted;
}

/** In a plan's last day, its organizer has little time to find someone else. */
function tellOfEmptySeats(tx, plans, causedById) {
  const soon = plans.filter(
    plan => plan.startsAt - tx.now() <= DAY && plan.organizerId !== causedById,
  );
  return tell(
    tx,
    soon,
    soon.map(plan => ({planId: plan.id, userId: plan.organizerId})),
    {type: 'left'},
  );
}

/**
 * Takes the user out of unfinished plans, leaving `outcome` on each RSVP, and fills the seats that
 * this frees. `causedById` is whoever decided it.
 */
export async function unseat(tx, plans, userId, outcome, causedById = userId) {
  if (!plans.length) return;
  const rsvps = await tx.db
    .updateTable('rsvps')
    .set({
      ...outcome,
      droppedOut: sql`case state when 'going' then 1 else 0 end`,
      updatedAt: tx.now(),
    })
    .where(isAmong(tx, 'planId', idsOf(plans)))
    .where('userId', '=', userId)
    .where('state', 'in', SIGNED_UP)
    .returning(['planId', 'userId', 'droppedOut'])
    .execute();
  if (!rsvps.length) return;

  const left = await recount(tx, rsvps);
  if (outcome.state === 'removed') await tell(tx, left, rsvps, {type: 'removed'});
  else await emailCalendarEntries(tx, left, userId, 'own_change');
  for (const plan of left) announceChange(tx, plan, {userIds: [userId], isLineMoved: true});

  const emptied = new Set(rsvps.filter(rsvp => rsvp.droppedOut).map(rsvp => rsvp.planId));
  for (const {planId} of await fillFreeSeats(tx, left)) emptied.delete(planId);
  await tellOfEmptySeats(
    tx,
    left.filter(({id}) => emptied.has(id)),
    causedById,
  );
}
