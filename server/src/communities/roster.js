// The only code that writes memberships. Its callers hold the communities' locks and have already
// decided that the change is allowed.
import {isAmong} from '../db/isAmong.js';
import {announce, rooms} from '../live/createLive.js';
import {notify} from '../notices/notify.js';
import {findAdmins} from './queues.js';

/** `job` is `join` or `leave`. */
const moveSockets = (tx, job, userId, where) =>
  tx.afterCommit(() => tx.live.everywhere(job, {who: rooms.user(userId), where}));

/** Tells each `{communityId, userId}` of their `status`, null for none, and tells the admins. */
async function announceMemberships(tx, memberships, status) {
  if (!memberships.length) return;
  const admins = await findAdmins(
    tx,
    memberships.map(({communityId}) => communityId),
  );
  const message =
    (event, more) =>
    ({communityId, userId}) => ({to: rooms.user(userId), event, payload: {communityId, ...more}});
  announce(tx, [
    ...memberships.map(message('membership:changed', {status})),
    ...admins.map(message('members:changed')),
  ]);
}

const countMembers = (tx, communityIds, change) =>
  tx.db
    .updateTable('communities')
    .set(eb => ({memberCount: eb('memberCount', '+', change)}))
    .where(isAmong(tx, 'id', communityIds))
    .execute();

function save(tx, communityId, userId, status, role = 'member') {
  const membership = {role, status, joinedAt: tx.now()};
  return tx.db
    .insertInto('memberships')
    .values({communityId, userId, ...membership})
    .onConflict(conflict => conflict.columns(['communityId', 'userId']).doUpdateSet(membership))
    .execute();
}

async function welcome(tx, communityId, newcomers) {
  if (!newcomers.length) return;
  await countMembers(tx, [communityId], newcomers.length);
  for (const {userId} of newcomers) moveSockets(tx, 'join', userId, rooms.community(communityId));
  await announceMemberships(tx, newcomers, 'active');
}

async function evict(tx, communityIds, userId) {
  if (!communityIds.length) return;
  const plans = await tx.db
    .selectFrom('plans')
    .select('id')
    .where(isAmong(tx, 'communityId', communityIds))
    .execute();
  const closed = [...communityIds.map(rooms.community), ...plans.map(({id}) => rooms.chat(id))];
  await countMembers(tx, communityIds, -1);
  moveSockets(tx, 'leave', userId, closed);
}

/** For someone who is not yet an active member. */
export async function admit(tx, communityId, userId, role) {
  await save(tx, communityId, userId, 'active', role);
  await welcome(tx, communityId, [{communityId, userId}]);
}

export async function recordRequest(tx, communityId, userId) {
  await save(tx, communityId, userId, 'pending');
  await announceMemberships(tx, [{communityId, userId}], 'pending');
}

/** Deletes the user's memberships of these communities, whatever their status. */
export async function dropMemberships(tx, communityIds, userId) {
  const dropped = await tx.db
    .deleteFrom('memberships')
    .where('userId', '=', userId)
    .where(isAmong(tx, 'communityId', communityIds))
    .returning(['communityId', 'userId', 'status'])
    .execute();
  const left = dropped.filter(({status}) => status === 'active').map(row => row.communityId);
  await evict(tx, left, userId);
  await announceMemberships(tx, dropped, null);
}

/** `formerStatus` is absent for someone who had no membership. */
export async function recordBan(tx, communityId, userId, formerStatus) {
  await save(tx, communityId, userId, 'banned');
  if (formerStatus === 'active') await evict(tx, [communityId], userId);
  await announceMemberships(tx, [{communityId, userId}], 'banned');
}

export async function setRole(tx, communityId, userId, role) {
  await tx.db
    .updateTable('memberships')
    .set({role})
    .where(eb => eb.and({communityId, userId}))
    .execute();
  await announceMemberships(tx, [{communityId, userId}], 'active');
}

/** `heir` is a member's id, or a query that picks one for each community. Gives the new `ownerId`s. */
export async function setOwner(tx, communityIds, heir) {
  const communities = await tx.db
    .updateTable('communities')
    .set({ownerId: heir})
    .where(isAmong(tx, 'id', communityIds))
    .returning(['id', 'ownerId'])
    .execute();
  const owners = tx.db
    .selectFrom('communities')
    .select(['id', 'ownerId'])
    .where(isAmong(tx, 'id', communityIds));
  const promoted = await tx.db
    .updateTable('memberships')
    .set({role: 'admin'})
    .where(eb => eb(eb.refTuple('communityId', 'userId'), 'in', owners))
    .returning(['communityId', 'userId'])
    .execute();
  await announceMemberships(tx, promoted, 'active');
  return communities;
}

/** Runs `query` on the waiting requests, or only on the user's, and tells those who asked. */
async function decide(tx, query, type, communities, userId) {
  const names = new Map(communities.map(({id, name}) => [id, name]));
  const requests = await query
    .where(isAmong(tx, 'communityId', [...names.keys()]))
    .where(eb => eb.and({status: 'pending', userId}))
    .returning(['communityId', 'userId'])
    .execute();
  await notify(
    tx,
    requests.map(request => ({...request, type, title: names.get(request.communityId)})),
  );
  return requests;
}

/** Approves the user's request, or with no `userId` everyone's. */
export async function approve(tx, community, userId) {
  const admitting = tx.db.updateTable('memberships').set({status: 'active', joinedAt: tx.now()});
  await welcome(tx, community.id, await decide(tx, admitting, 'approved', [community], userId));
}

/** Declines the user's requests to these communities, or with no `userId` everyone's. */
export async function decline(tx, communities, userId) {
  const dropping = tx.db.deleteFrom('memberships');
  const requests = await decide(tx, dropping, 'declined', communities, userId);
  await announceMemberships(tx, requests, null);
}
