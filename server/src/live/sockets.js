import {setImmediate, setTimeout as pause} from 'node:timers/promises';
import {Refusal} from '#core/refusals';
import {MINUTE} from '#core/time';
import {refusalFor} from '../http/errors.js';
import {createAnswerer} from './createAnswerer.js';
import {enterRooms} from './enterRooms.js';

const RENEW_AHEAD = MINUTE;
// An app answers `ready` with several reads. After a restart, all of them at once would time out.
const BETWEEN_GREETINGS = 2;
const BUSY_TURN = 5;
const MOST_TURNS_WAITED = 8;

/** Pauses, and again while the pause ends late, which shows that the server has work waiting. */
async function pauseWhileBusy() {
  for (let turns = 0; turns < MOST_TURNS_WAITED; turns++) {
    const start = performance.now();
    await pause(BETWEEN_GREETINGS, null, {ref: false});
    if (performance.now() - start < BUSY_TURN) return;
  }
}

/** A refusal in the form that reaches a client's `connect_error` handler, as `error.data`. */
export const handshakeError = refusal =>
  Object.assign(new Error(refusal.message), {data: refusal.toJSON()});

const stopTimers = socket => socket.data.timers?.forEach(clearTimeout);

/** Lets the socket listen for as long as this token lasts, and asks for the next one in time. */
export function holdToken(ctx, socket, token, expiresAt) {
  stopTimers(socket);
  if (!socket.connected) return;
  const life = expiresAt - ctx.now();
  socket.data.token = token;
  socket.data.timers = [
    setTimeout(() => socket.emit('token:expiring'), life - RENEW_AHEAD),
    setTimeout(() => socket.disconnect(true), life),
  ];
}

/**
 * Serves sockets beside the routes. `events` maps each name that a client may send to
 * `{schema, handle(ctx, user, payload, socket)}`. Once a socket is in its rooms it hears `ready`,
 * with what `greet(ctx, user)` gives.
 */
export function serveSockets(app, ctx, {events, authenticate, greet}) {
  const {io} = ctx.live;
  const answerer = createAnswerer(ctx, events);
  let isClosing = false;
  let nextGreeting = Promise.resolve();

  function allowRequest(request, decide) {
    try {
      ctx.limits.spendAddress('connections', request);
    } catch (error) {
      return decide(refusalFor(error, ctx.log).code, false);
    }
    decide(null, !isClosing);
  }
  async function callerOf({data}) {
    const user = await authenticate(data.token);
    if (!user.hasProfile) throw new Refusal('profile_required');
    return user;
  }

  function turnToGreet() {
    const turn = nextGreeting;
    nextGreeting = turn.then(pauseWhileBusy);
    return turn;
  }

  async function welcome(socket) {
    await enterRooms(ctx, socket);
    await turnToGreet();
    socket.emit('ready', {epoch: ctx.live.epoch, ...(await greet(ctx, socket.data.user))});
  }

  io.attach(app.server, {allowRequest});

  io.use(async (socket, next) => {
    try {
      socket.data = {token: socket.handshake.auth.token, authenticate: () => callerOf(socket)};
      socket.data.user = await callerOf(socket);
      ctx.limits.spend('handshakes', socket.data.user.id);
      next();
    } catch (error) {
      next(handshakeError(refusalFor(error, ctx.log)));
    }
  });

  io.on('connection', socket => {
    holdToken(ctx, socket, socket.data.token, socket.data.user.expiresAt);
    socket.on('disconnect', () => stopTimers(socket));
    answerer.serve(socket);
    welcome(socket).catch(error => {
      if (isClosing) return;
      // A client reconnects by itself, after a pause, when only its connection is closed.
      if (refusalFor(error, ctx.log).status >= 500) socket.conn.close();
      else socket.disconnect(true);
    });
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    await answerer.finish();
    // The last acknowledgements leave before their connections close.
    await setImmediate();
    io.engine.close();
  });
}
