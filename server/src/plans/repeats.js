import {Refusal} from '#core/refusals';
import {blockersOf} from '../blocks/access.js';
import {tell} from './announcements.js';
import {SIGNED_UP} from './records.js';

/** Tells the people of the organizer's earlier plan about the new one, unless it was repeated before. */
export async function tellOfRepeat(tx, plan, earlierId) {
  const {db} = tx;
  const {organizerId, communityId} = plan;
  const earlier = await db
    .selectFrom('plans')
    .select('isRepeated')
    .where(eb => eb.and({id: earlierId, organizerId, communityId}))
    .executeTakeFirst();
  if (!earlier) throw Refusal.fields({repeatOf: 'invalid'});
  if (earlier.isRepeated) return;

  await db.updateTable('plans').set({isRepeated: 1}).where('id', '=', earlierId).execute();
  const people = await db
    .selectFrom('rsvps')
    .innerJoin('memberships', 'memberships.userId', 'rsvps.userId')
    .select('rsvps.userId')
    .where(eb => eb.and({planId: earlierId, communityId, status: 'active'}))
    .where('state', 'in', SIGNED_UP)
    .execute();
  const leftOut = new Set([organizerId, ...(await blockersOf(tx, organizerId))]);
  const told = people
    .filter(({userId}) => !leftOut.has(userId))
    .map(({userId}) => ({planId: plan.id, userId}));
  await tell(tx, [plan], told, {type: 'repeated'});
}
