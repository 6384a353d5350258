import {io} from 'socket.io-client';
import {eventually} from './eventually.js';

/** A connected socket that keeps what it hears: `heard(name)` so far, and `hears(name)` to wait. */
export async function connectSocket(t, url, token) {
  const socket = io(url, {auth: {token}, transports: ['websocket'], reconnection: false});
  t.after(() => socket.close());

  const events = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  const heard = name => events.filter(event => event.name === name).map(event => event.payload);
  const hears = (name, matches = () => true) => eventually(() => heard(name).find(matches));

  await new Promise((resolve, reject) => socket.on('ready', resolve).on('connect_error', reject));
  return Object.assign(socket, {heard, hears});
}
