// The one socket. It hears `ready` after every connection, once the server has it in its rooms.
import {SECOND} from '@local-plans/core/time';
import {io} from 'socket.io-client';
import {accessToken, PATIENCE} from './http';
import {serverUrl} from './settings';

const RETRY_AFTER = 3 * SECOND;

let isWanted = false;
let presented;
let refused;
let retry;

const socket = io(serverUrl, {
  autoConnect: false,
  timeout: PATIENCE,
  // Polling would need sticky sessions behind a load balancer.
  transports: ['websocket'],
  async auth(present) {
    presented = await accessToken(refused).catch(() => undefined);
    present({token: presented});
  },
});

/** Socket.IO reconnects by itself, except when it was the server that said no. */
function reconnect(delay) {
  clearTimeout(retry);
  if (isWanted && !socket.active) retry = setTimeout(() => socket.connect(), delay);
}

socket.on('connect_error', ({data}) => {
  const isStale = data?.code === 'unauthenticated' && presented;
  if (isStale) refused = presented;
  reconnect(isStale ? SECOND / 10 : RETRY_AFTER);
});
socket.on('disconnect', () => reconnect(0));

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
}

/** Gives the function that stops listening. */
export function listen(event, listener) {
  socket.on(event, listener);
  return () => {
    socket.off(event, listener);
  };
}

const acknowledged = (event, payload) =>
  socket
    .timeout(PATIENCE)
    .emitWithAck(event, payload)
    .catch(() => ({code: 'offline'}));

/**
 * Gives the server's acknowledgement, or throws `{code}` as `request` does. With no connection it
 * fails at once, since Socket.IO would otherwise hold the event and send it later, unasked.
 */
export async function emit(event, payload) {
  if (!socket.connected) throw {code: 'offline'};
  let ack = await acknowledged(event, payload);
  if (ack.code === 'unauthenticated') {
    refused = presented;
    socket.disconnect();
    openSocket();
    ack = await acknowledged(event, payload);
  }
  if (!ack.ok) throw ack;
  return ack;
}
