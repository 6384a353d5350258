import {Server} from 'socket.io';

export const rooms = {
  user: id => `user:${id}`,
  session: id => `session:${id}`,
  community: id => `community:${id}`,
  chat: planId => `chat:${planId}`,
};

/**
 * The Socket.IO server, not yet listening. Emit from `afterCommit` only. Events are hints that can
 * be lost or reordered between servers; the database is the truth.
 */
export const createLive = () => new Server({serveClient: false, maxHttpBufferSize: 32 * 1024});
