// The one socket. It hears `ready` after every connection, once the server has it in its rooms.
import {SECOND} from '@local-plans/core/time';
import {io} from 'socket.io-client';
import {accessToken, PATIENCE} from './http';
import {serverUrl} from './settings';

const AT_ONCE = SECOND / 10;
const LATER = 3 * SECOND;
const OFFLINE = {code: 'offline'};

let isWanted = false;
let presented;
let refused;
let failures = 0;
let retry;
/** Those who wait to hear whether the attempt under way connects. */
const waiting = [];

const socket = io(serverUrl, {
  autoConnect: false,
  timeout: PATIENCE,
  // Polling would need sticky sessions behind a load balancer.
  transports: ['websocket'],
  async auth(present) {
    const {engine} = socket.io;
    const token = await accessToken(refused).catch(() => undefined);
    // A refresh can outlast its connection, and the next one presents a token of its own.
    if (engine !== socket.io.engine) return;
    presented = token;
    present({token});
  },
});

const tellWaiting = isConnected => waiting.splice(0).forEach(tell => tell(isConnected));

/** Socket.IO reconnects by itself, except when it was the server that said no. */
function reconnect(delay) {
  clearTimeout(retry);
  if (isWanted && !socket.active) retry = setTimeout(() => socket.connect(), delay);
}

socket.on('connect', () => {
  failures = 0;
  tellWaiting(true);
});

socket.on('connect_error', ({data}) => {
  const isStale = data?.code === 'unauthenticated' && presented;
  if (isStale) refused = presented;
  // An expired token is routine. A fresh one that is refused too must not start a tight loop.
  if (isStale && ++failures === 1) return reconnect(AT_ONCE);
  tellWaiting(false);
  // Spread out, so that everyone whom a server turned away does not come back at once.
  reconnect(LATER * (0.5 + Math.random()));
});

socket.on('disconnect', () => {
  // Socket.IO would send these on the next connection, unasked, and perhaps as another account.
  socket.sendBuffer = [];
  reconnect(AT_ONCE);
});

// If this fails, the server drops the socket a minute later, and it connects again.
socket.on('token:expiring', async () => {
  const token = await accessToken(presented).catch(() => null);
  if (!token || !socket.connected) return;
  presented = token;
  socket.emit('token:renew', {token});
});

export function openSocket() {
  isWanted = true;
  // Disconnecting first skips what is left of the wait between attempts.
  if (!socket.connected) socket.disconnect().connect();
  clearTimeout(retry);
}

export function closeSocket() {
  isWanted = false;
  clearTimeout(retry);
  socket.disconnect();
  tellWaiting(false);
}

/** Gives the function that stops listening. */
export function listen(event, listener) {
  socket.on(event, listener);
  return () => {
    socket.off(event, listener);
  };
}

/** Whether there is a connection, after one attempt to make it. */
function connection() {
  if (socket.connected || !isWanted) return socket.connected;
  return new Promise(tell => {
    if (waiting.push(tell) === 1) openSocket();
  });
}

/** Gives the acknowledgement, or null if the connection or its token gave out on the way. */
async function ask(event, payload, deadline) {
  if (!(await Promise.race([connection(), deadline]))) throw OFFLINE;
  const ack = await Promise.race([socket.emitWithAck(event, payload).catch(() => null), deadline]);
  if (ack?.code !== 'unauthenticated') return ack;
  if (socket.connected) {
    refused = presented;
    socket.disconnect();
  }
  return null;
}

/**
 * Gives the server's acknowledgement within `PATIENCE`, or throws `{code}` as `request` does.
 * Nothing is sent after that. The event must be safe to repeat, since it gets a second try.
 */
export async function emit(event, payload) {
  let timer;
  const deadline = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(OFFLINE), PATIENCE);
  });
  try {
    const ack = (await ask(event, payload, deadline)) ?? (await ask(event, payload, deadline));
    if (!ack?.ok) throw ack ?? OFFLINE;
    return ack;
  } finally {
    clearTimeout(timer);
  }
}
