import {sql} from 'kysely';
import {Refusal} from '#core/refusals';
import {personOf} from '../accounts/person.js';
import {assertMember} from '../communities/access.js';
import {ascending, readPage} from '../db/paging.js';
import {findPlan} from './access.js';
import {announceChange} from './announcements.js';
import {asOrganizer} from './asOrganizer.js';
import {SIGNED_UP} from './records.js';
import {POSITION, unseat} from './seating.js';

const SECTION = sql`case state when 'going' then 0 when 'waitlisted' then 1 else 2 end`.as(
  'section',
);
const IN_ORDER = [ascending('section', 'number'), ascending('ticket', 'number')];

const attendeeOf = row => ({
  user: personOf(row.userId, row),
  state: row.state,
  position: row.state === 'waitlisted' ? row.position : null,
});

/** Those going, then those waiting, and for the organizer then those whom they removed. */
export async function listAttendees(ctx, user, planId, page) {
  const plan = await findPlan(ctx, user, planId);
  assertMember(plan);
  const everyone = ctx.db
    .selectFrom('rsvps')
    .select(['userId', 'state', 'ticket', SECTION, POSITION])
    .where(eb => eb.and({planId, removedByBan: 0}))
    .where('state', 'in', plan.organizerId === user.id ? [...SIGNED_UP, 'removed'] : SIGNED_UP);
  const query = ctx.db
    .selectFrom(everyone.as('attendees'))
    .innerJoin('users', 'users.id', 'attendees.userId')
    .selectAll('attendees')
    .select(['displayName', 'photoUrl']);
  return readPage(query, IN_ORDER, page, attendeeOf);
}

export const removeAttendee = (ctx, user, planId, userId) =>
  asOrganizer(ctx, user, planId, (tx, plan) => {
    if (userId === user.id) throw new Refusal('organizer_must_stay');
    return unseat(tx, [plan], userId, {state: 'removed'});
  });

/** Lets someone who was removed join again. It does not sign them up. */
export const allowAttendee = (ctx, user, planId, userId) =>
  asOrganizer(ctx, user, planId, async (tx, plan) => {
    await tx.db
      .updateTable('rsvps')
      .set({state: 'left', updatedAt: tx.now()})
      .where(eb => eb.and({planId, userId, state: 'removed', removedByBan: 0}))
      .execute();
    announceChange(tx, plan);
  });
