// The only code that writes memberships. Its callers hold the communities' locks and have already
// decided that the change is allowed.
import {isAmong} from '../db/isAmong.js';
import {rooms} from '../live/createLive.js';
import {notify} from '../notices/notify.js';

const socketsOf = (tx, userId) => tx.live.in(rooms.user(userId));

function announce(tx, {communityId, userId}) {
  tx.afterCommit(() => socketsOf(tx, userId).emit('membership:changed', {communityId}));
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
  for (const {userId} of newcomers) {
    tx.afterCommit(() => socketsOf(tx, userId).socketsJoin(rooms.community(communityId)));
    announce(tx, {communityId, userId});
  }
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
  tx.afterCommit(() => socketsOf(tx, userId).socketsLeave(closed));
}

/** For someone who is not yet an active member. */
export async function admit(tx, communityId, userId, role) {
  await save(tx, communityId, userId, 'active', role);
  await welcome(tx, communityId, [{userId}]);
}

export async function recordRequest(tx, communityId, userId) {
  await save(tx, communityId, userId, 'pending');
  announce(tx, {communityId, userId});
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
  for (const membership of dropped) announce(tx, membership);
}

/** `formerStatus` is absent for someone who had no membership. */
export async function recordBan(tx, communityId, userId, formerStatus) {
  await save(tx, communityId, userId, 'banned');
  if (formerStatus === 'active') await evict(tx, [communityId], userId);
  announce(tx, {communityId, userId});
}

export async function setRole(tx, communityId, userId, role) {
  await tx.db
    .updateTable('memberships')
    .set({role})
    .where(eb => eb.and({communityId, userId}))
    .execute();
  announce(tx, {communityId, userId});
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
  for (const membership of promoted) announce(tx, membership);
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
  for (const request of requests) announce(tx, request);
}
