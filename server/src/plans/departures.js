// What becomes of someone's plans and places when their membership ends. Callers hold the
// community's lock and have already changed the membership, so no new join can slip in.
import {cancelPlansWhere} from './cancelling.js';
import {lockPlans} from './locks.js';
import {SIGNED_UP, unfinished} from './records.js';
import {unseat} from './seating.js';

const inCommunity = communityId => eb => eb('communityId', '=', communityId);
const organizedBy = userId => eb => eb('organizerId', '=', userId);

async function release(tx, userId, outcome, ...conditions) {
  const signedUpFor = tx.db
    .selectFrom('rsvps')
    .select('planId')
    .where('userId', '=', userId)
    .where('state', 'in', SIGNED_UP);
  const plans = await lockPlans(tx, [eb => eb('id', 'in', signedUpFor), ...conditions]);
  await unseat(tx, plans, userId, outcome);
}

/** For a member who leaves. The plans that they went to stay in their calendar. */
export async function releaseUpcomingPlaces(tx, communityId, userId) {
  await cancelPlansWhere(tx, [inCommunity(communityId), organizedBy(userId)], userId);
  await release(tx, userId, {state: 'left'}, inCommunity(communityId), unfinished(tx.now()));
}

export async function releaseAllPlaces(tx, userId) {
  await cancelPlansWhere(tx, [organizedBy(userId)], userId);
  await release(tx, userId, {state: 'left'});
}

export async function removeBannedMember(tx, communityId, userId) {
  await cancelPlansWhere(tx, [inCommunity(communityId), organizedBy(userId)]);
  await release(tx, userId, {state: 'removed', removedByBan: 1}, inCommunity(communityId));
}

/** Undoes the removals that a ban caused. Those by an organizer stay. */
export const forgetBan = (tx, communityId, userId) =>
  tx.db
    .updateTable('rsvps')
    .set({state: 'left', removedByBan: 0, updatedAt: tx.now()})
    .where(eb => eb.and({userId, removedByBan: 1}))
    .where('planId', 'in', tx.db.selectFrom('plans').select('id').where(inCommunity(communityId)))
    .execute();
