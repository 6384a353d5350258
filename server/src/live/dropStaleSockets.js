import {isAmong} from '../db/isAmong.js';
import {rooms} from './createLive.js';

const SOCKETS_AT_ONCE = 200;

const idsIn = (socket, roomOf) =>
  [...socket.rooms].filter(room => room.startsWith(roomOf(''))).map(room => room.split(':')[1]);

async function readTruth(ctx, sockets) {
  const {db, now} = ctx;
  const sessionIds = sockets.map(({sessionId}) => sessionId);
  const memberships = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', join =>
      join.onRef('memberships.userId', '=', 'users.id').on('memberships.status', '=', 'active'),
    )
    .select(['sessions.id', 'memberships.communityId'])
    .where(isAmong(ctx, 'sessions.id', sessionIds))
    .where('sessions.expiresAt', '>', now())
    .where('users.suspendedAt', 'is', null)
    .execute();
  const communitiesOf = new Map(memberships.map(({id}) => [id, new Set()]));
  for (const {id, communityId} of memberships) {
    if (communityId) communitiesOf.get(id).add(communityId);
  }

  const planIds = [...new Set(sockets.flatMap(({chats}) => chats))];
  const plans = await db
    .selectFrom('plans')
    .select(['id', 'communityId'])
    .where(isAmong(ctx, 'id', planIds))
    .execute();
  return {communitiesOf, homeOf: new Map(plans.map(({id, communityId}) => [id, communityId]))};
}

function isCurrent({sessionId, communities, chats}, {communitiesOf, homeOf}) {
  const due = communitiesOf.get(sessionId);
  const heard = [...communities, ...chats.map(planId => homeOf.get(planId))];
  return due?.size === communities.length && heard.every(id => due.has(id));
}

/**
 * Drops this server's sockets whose rooms the database does not bear out, so that they rejoin by it.
 * This catches an eviction that another server committed and then failed to announce.
 */
export async function dropStaleSockets(ctx) {
  const ready = [...ctx.live.io.sockets.sockets.values()].filter(({data}) => data.isReady);
  while (ready.length) {
    const batch = ready.splice(0, SOCKETS_AT_ONCE).map(socket => ({
      socket,
      sessionId: socket.data.user.sessionId,
      communities: idsIn(socket, rooms.community),
      chats: idsIn(socket, rooms.chat),
    }));
    const truth = await readTruth(ctx, batch);
    for (const seen of batch) if (!isCurrent(seen, truth)) seen.socket.conn.close();
  }
}
