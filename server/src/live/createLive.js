import {randomUUID} from 'node:crypto';
import {Server} from 'socket.io';

export const rooms = {
  user: id => `user:${id}`,
  session: id => `session:${id}`,
  community: id => `community:${id}`,
  chat: planId => `chat:${planId}`,
};

/**
 * The sockets of the whole installation. `io` is this server's Socket.IO, not yet listening.
 * `everywhere(name, detail)` runs the job that `define` gave that name: here at once, and on the
 * other servers when they hear of it.
 */
export function createLive({isShared}) {
  const io = new Server({serveClient: false, maxHttpBufferSize: 32 * 1024});
  const jobs = {};

  function define(name, job) {
    jobs[name] = job;
    io.on(name, job);
  }

  function everywhere(name, detail) {
    jobs[name](detail);
    if (isShared) io.serverSideEmit(name, detail);
  }

  define('send', messages => {
    for (const {to, except = [], event, payload} of messages) {
      io.local.to(to).except(except).emit(event, payload);
    }
  });
  define('join', ({who, where}) => io.local.in(who).socketsJoin(where));
  define('leave', ({who, where}) => io.local.in(who).socketsLeave(where));
  define('drop', who => io.local.in(who).disconnectSockets(true));

  // `epoch` changes whenever the database could have been replaced by a backup: when this server
  // starts, and when it loses PostgreSQL. A device that hears a new one trusts no version it holds.
  return {io, define, everywhere, epoch: randomUUID()};
}

/** Sends each `{to, except?, event, payload}` after the commit. `to` is a room or a list of them. */
export function announce(tx, messages) {
  // To Socket.IO, an empty list of rooms means every socket.
  const addressed = [messages].flat().filter(({to}) => to.length);
  if (addressed.length) tx.afterCommit(() => tx.live.everywhere('send', addressed));
}

/** Tells all of one user's devices. */
export const announceTo = (tx, userId, event, payload) =>
  announce(tx, {to: rooms.user(userId), event, payload});

/** This server's sockets in a room. */
export const socketsIn = ({sockets: {adapter, sockets}}, room) =>
  [...(adapter.rooms.get(room) ?? [])].flatMap(id => sockets.get(id) ?? []);
