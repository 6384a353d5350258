import {prepare} from '../db/prepare.js';
import {rooms} from './createLive.js';

const findMemberships = prepare((db, {userId}) =>
  db
    .selectFrom('memberships')
    .select('communityId')
    .where('userId', '=', userId)
    .where('status', '=', 'active'),
);

async function communityRoomsOf(ctx, userId) {
  const memberships = await findMemberships(ctx, {userId});
  return memberships.map(({communityId}) => rooms.community(communityId));
}

/** An eviction misses a room that is entered just after it, so this reads until nothing changes. */
async function enterCommunities(ctx, socket, entered = []) {
  const due = await communityRoomsOf(ctx, socket.data.user.id);
  const lost = entered.filter(room => !due.includes(room));
  if (!lost.length && due.length === entered.length) return;
  for (const room of lost) socket.leave(room);
  socket.join(due);
  await enterCommunities(ctx, socket, due);
}

export async function enterRooms(ctx, socket) {
  const {id, sessionId} = socket.data.user;
  // Its own rooms first, and the checks after, so that no eviction can fall in between.
  socket.join([rooms.user(id), rooms.session(sessionId)]);
  await enterCommunities(ctx, socket);
  await socket.data.authenticate();
  socket.data.isReady = true;
}
