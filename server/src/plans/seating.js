// The only code that gives and takes places. Every function takes plans that are locked.
import {sql} from 'kysely';
import {placesLeft} from '#core/planRules';
import {isOpen} from './access.js';
import {announceChange, tellAboutPlan} from './announcements.js';
import {SIGNED_UP} from './records.js';

const countGoing = (tx, planId, change) =>
  tx.db
    .updateTable('plans')
    .set(eb => ({goingCount: eb('goingCount', '+', change)}))
    .where('id', '=', planId)
    .execute();

/**
 * Gives the user a place, or the back of the line. It changes nothing, and gives false, for
 * someone who is already signed up or was removed.
 */
export async function seat(tx, plan, userId) {
  const state = placesLeft(plan) > 0 ? 'going' : 'waitlisted';
  const rsvp = {state, ticket: plan.lastTicket, updatedAt: tx.now()};
  const seated = await tx.db
    .insertInto('rsvps')
    .values({planId: plan.id, userId, ...rsvp})
    .onConflict(conflict =>
      conflict.columns(['planId', 'userId']).doUpdateSet(rsvp).where('rsvps.state', '=', 'left'),
    )
    .returning('state')
    .executeTakeFirst();
  if (!seated) return false;
  if (state === 'going') await countGoing(tx, plan.id, 1);
  announceChange(tx, plan);
  return true;
}

/** Fills every free place from the front of the line, whatever freed it. */
export async function fillFreePlaces(tx, plan) {
  const free = placesLeft(plan);
  if (free <= 0 || !isOpen(plan, tx.now())) return;

  const line = tx.db
    .selectFrom('rsvps')
    .select('userId')
    .where(eb => eb.and({planId: plan.id, state: 'waitlisted'}))
    .orderBy('ticket');
  const promoted = await tx.db
    .updateTable('rsvps')
    .set({state: 'going', updatedAt: tx.now()})
    .where('planId', '=', plan.id)
    .where('userId', 'in', free === Infinity ? line : line.limit(free))
    .returning('userId')
    .execute();
  if (!promoted.length) return;

  await countGoing(tx, plan.id, promoted.length);
  await tellAboutPlan(
    tx,
    promoted.map(({userId}) => userId),
    plan,
    {type: 'promoted'},
  );
}

const GOING_COUNT = sql`(select count(*) from rsvps where "planId" = plans.id and state = 'going')`;

/**
 * Takes the user out of the plans, leaving `outcome` on each RSVP, and fills the places that this
 * frees. Someone who is removed from an unfinished plan is told.
 */
export async function unseat(tx, plans, userId, outcome) {
  if (!plans.length) return;
  const ended = await tx.db
    .updateTable('rsvps')
    .set({...outcome, updatedAt: tx.now()})
    .where(
      'planId',
      'in',
      plans.map(({id}) => id),
    )
    .where('userId', '=', userId)
    .where('state', 'in', SIGNED_UP)
    .returning('planId')
    .execute();
  if (!ended.length) return;

  const recounted = await tx.db
    .updateTable('plans')
    .set({goingCount: GOING_COUNT})
    .where(
      'id',
      'in',
      ended.map(({planId}) => planId),
    )
    .returningAll()
    .execute();
  for (const plan of recounted.filter(row => isOpen(row, tx.now()))) {
    if (outcome.state === 'removed') await tellAboutPlan(tx, [userId], plan, {type: 'removed'});
    await fillFreePlaces(tx, plan);
    announceChange(tx, plan);
  }
}
