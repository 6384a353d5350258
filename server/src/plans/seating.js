// The only code that gives and takes places. Every function takes plans that are locked.
import {sql} from 'kysely';
import {placesLeft} from '#core/planRules';
import {idsOf} from '../db/idsOf.js';
import {isAmong} from '../db/isAmong.js';
import {prepare} from '../db/prepare.js';
import {isOpen} from './access.js';
import {announceChange, tell} from './announcements.js';
import {PLAN_COLUMNS, SIGNED_UP} from './records.js';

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
 * Gives the user a place, or the back of the line. It changes nothing, and gives false, for
 * someone who is already signed up or was removed.
 */
export async function seat(tx, plan, userId) {
  const {id: planId, lastTicket: ticket} = plan;
  const state = placesLeft(plan) > 0 ? 'going' : 'waitlisted';
  const [seated] = await saveRsvp(tx, {planId, userId, state, ticket, updatedAt: tx.now()});
  if (!seated) return false;
  if (state === 'going') await countOneMore(tx, {planId});
  announceChange(tx, plan);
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

/** Each RSVP's `position` among those of its plan that are in the same state. */
export const POSITION = sql`row_number() over (partition by "planId", state order by ticket)`.as(
  'position',
);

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

/** Fills every free place from the front of its plan's line, whatever freed it. */
export async function fillFreePlaces(tx, plans) {
  const withRoom = plans.filter(plan => placesLeft(plan) > 0 && isOpen(plan, tx.now()));
  if (!withRoom.length) return;
  const promoted = await tx.db
    .updateTable('rsvps')
    .set({state: 'going', updatedAt: tx.now()})
    .where(eb => eb(eb.refTuple('planId', 'userId'), 'in', selectNextInLine(tx, withRoom)))
    .returning(['planId', 'userId'])
    .execute();
  if (promoted.length) await tell(tx, await recount(tx, promoted), promoted, {type: 'promoted'});
}

/**
 * Takes the user out of the plans, leaving `outcome` on each RSVP, and fills the places that this
 * frees. Someone who is removed from an unfinished plan is told.
 */
export async function unseat(tx, plans, userId, outcome) {
  if (!plans.length) return;
  const ended = await tx.db
    .updateTable('rsvps')
    .set({...outcome, updatedAt: tx.now()})
    .where(isAmong(tx, 'planId', idsOf(plans)))
    .where('userId', '=', userId)
    .where('state', 'in', SIGNED_UP)
    .returning('planId')
    .execute();
  if (!ended.length) return;

  const open = (await recount(tx, ended)).filter(plan => isOpen(plan, tx.now()));
  if (outcome.state === 'removed') {
    const rsvps = open.map(({id}) => ({planId: id, userId}));
    await tell(tx, open, rsvps, {type: 'removed'});
  }
  await fillFreePlaces(tx, open);
  for (const plan of open) announceChange(tx, plan);
}
