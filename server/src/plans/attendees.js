import {sql} from 'kysely';
import {Refusal} from '#core/refusals';
import {assertMember} from '../communities/access.js';
import {ascending, readPage} from '../db/paging.js';
import {personOf} from '../users/records.js';
import {findPlan} from './access.js';
import {asOrganizer} from './asOrganizer.js';
import {announceChange} from './liveChanges.js';
import {POSITION, SIGNED_UP} from './records.js';
import {unseat} from './seating.js';

const SECTION =
  sql`case state when 'going' then 0 when 'waitlisted' then 1 when 'left' then 2 else 3 end`.as(
    'section',
  );
const IN_ORDER = [ascending('section', 'number'), ascending('ticket', 'number')];

const attendeeOf = row => ({
  user: personOf(row.userId, row),
  state: row.state,
  position: row.state === 'waitlisted' ? row.position : null,
});

/** Those going and waiting. The organizer also gets whom they removed, and may ask who dropped out. */
export async function listAttendees(ctx, user, planId, {withDropouts, ...page}) {
  const plan = await findPlan(ctx, user, planId);
  assertMember(plan);
  const gone = withDropouts ? ['removed', 'left'] : ['removed'];
  const everyone = ctx.db
    .selectFrom('rsvps')
    .select(['userId', 'state', 'ticket', SECTION, POSITION])
    .where(eb => eb.and({planId, removedByBan: 0}))
    .where('state', 'in', plan.organizerId === user.id ? [...SIGNED_UP, ...gone] : SIGNED_UP)
    .where(eb => eb.or([eb('state', '<>', 'left'), eb('droppedOut', '=', 1)]));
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
    return unseat(tx, [plan], userId, {state: 'removed'}, user.id);
  });

/** Lets someone who was removed join again. It does not sign them up. */
export const allowAttendee = (ctx, user, planId, userId) =>
  asOrganizer(ctx, user, planId, async (tx, plan) => {
    await tx.db
      .updateTable('rsvps')
      .set({state: 'left', droppedOut: 0, updatedAt: tx.now()})
      .where(eb => eb.and({planId, userId, state: 'removed', removedByBan: 0}))
      .execute();
    announceChange(tx, plan, {userIds: [userId]});
  });
