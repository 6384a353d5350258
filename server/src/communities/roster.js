// The only code that writes memberships. Its callers hold the community's lock and have already
// decided that the change is allowed.
import {rooms} from '../live/createLive.js';
import {notify} from '../notices/notify.js';

function announce(tx, communityId, userId, moveSockets) {
  tx.afterCommit(() => {
    const sockets = tx.live.in(rooms.user(userId));
    moveSockets?.(sockets);
    sockets.emit('membership:changed', {communityId});
  });
}

const countMembers = (tx, communityId, change) =>
  tx.db
    .updateTable('communities')
    .set(eb => ({memberCount: eb('memberCount', '+', change)}))
    .where('id', '=', communityId)
    .execute();

function save(tx, communityId, userId, status, role = 'member') {
  const membership = {role, status, joinedAt: tx.now()};
  return tx.db
    .insertInto('memberships')
    .values({communityId, userId, ...membership})
    .onConflict(conflict => conflict.columns(['communityId', 'userId']).doUpdateSet(membership))
    .execute();
}

async function evict(tx, communityId, userId) {
  const plans = await tx.db
    .selectFrom('plans')
    .select('id')
    .where('communityId', '=', communityId)
    .execute();
  const closed = [rooms.community(communityId), ...plans.map(({id}) => rooms.chat(id))];
  await countMembers(tx, communityId, -1);
  tx.afterCommit(() => tx.live.in(rooms.user(userId)).socketsLeave(closed));
}

/** For someone who is not yet an active member. */
export async function admit(tx, communityId, userId, role) {
  await save(tx, communityId, userId, 'active', role);
  await countMembers(tx, communityId, 1);
  announce(tx, communityId, userId, sockets => sockets.socketsJoin(rooms.community(communityId)));
}

export async function recordRequest(tx, communityId, userId) {
  await save(tx, communityId, userId, 'pending');
  announce(tx, communityId, userId);
}

/** Deletes a membership of any status. */
export async function dropMembership(tx, communityId, userId) {
  const dropped = await tx.db
    .deleteFrom('memberships')
    .where(eb => eb.and({communityId, userId}))
    .returning('status')
    .executeTakeFirst();
  if (dropped?.status === 'active') await evict(tx, communityId, userId);
  announce(tx, communityId, userId);
}

/** `formerStatus` is absent for someone who had no membership. */
export async function recordBan(tx, communityId, userId, formerStatus) {
  await save(tx, communityId, userId, 'banned');
  if (formerStatus === 'active') await evict(tx, communityId, userId);
  announce(tx, communityId, userId);
}

/** The role `admin` also makes its holder the owner. */
export async function setRole(tx, communityId, userId, role) {
  await tx.db
    .updateTable('memberships')
    .set({role})
    .where(eb => eb.and({communityId, userId}))
    .execute();
  if (role === 'admin') {
    await tx.db
      .updateTable('communities')
      .set({ownerId: userId})
      .where('id', '=', communityId)
      .execute();
  }
  announce(tx, communityId, userId);
}

export async function listRequesters(tx, communityId) {
  const requests = await tx.db
    .selectFrom('memberships')
    .select('userId')
    .where(eb => eb.and({communityId, status: 'pending'}))
    .execute();
  return requests.map(({userId}) => userId);
}

export async function approve(tx, community, userId) {
  await admit(tx, community.id, userId);
  await notify(tx, [userId], {type: 'approved', communityId: community.id, title: community.name});
}

export async function decline(tx, community, userId) {
  await dropMembership(tx, community.id, userId);
  await notify(tx, [userId], {type: 'declined', communityId: community.id, title: community.name});
}
