import {Refusal} from '#core/refusals';
import {validate} from '#core/schemas/validate';
import {authenticate, readAccessToken} from '../accounts/accessTokens.js';
import {refusalFor} from '../http/errors.js';
import {rooms} from './createLive.js';

const MAX_UNANSWERED = 100;

async function callerOf(ctx, socket) {
  const user = await authenticate(ctx, socket.handshake.auth.token);
  if (!user.hasProfile) throw new Refusal('profile_required');
  return user;
}

async function communityRoomsOf(ctx, userId) {
  const memberships = await ctx.db
    .selectFrom('memberships')
    .select('communityId')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .execute();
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

async function enterRooms(ctx, socket) {
  const {id, sessionId} = socket.data.user;
  // Its own rooms first, and the checks after, so that no eviction can fall in between.
  socket.join([rooms.user(id), rooms.session(sessionId)]);
  await enterCommunities(ctx, socket);
  await callerOf(ctx, socket);
  socket.emit('ready');
}

/** Listening needs a live token too. This also bounds an eviction that another server never heard. */
function dropAtExpiry(ctx, socket) {
  const {expiresAt} = readAccessToken(ctx, socket.handshake.auth.token);
  const timer = setTimeout(() => socket.disconnect(true), expiresAt - ctx.now());
  socket.on('disconnect', () => clearTimeout(timer));
}

const refusing = (ctx, error) => ({ok: false, ...refusalFor(error, ctx.log).toJSON()});

async function answer(ctx, socket, {schema, handle}, payload) {
  try {
    const user = await callerOf(ctx, socket);
    const {value, fields} = validate(schema, payload);
    if (fields) throw Refusal.fields(fields);
    return {ok: true, ...(await handle(ctx, user, value, socket))};
  } catch (error) {
    return refusing(ctx, error);
  }
}

/** One event at a time, so that a sender's messages are stored in the order they were written. */
function answerInTurn(ctx, socket, events) {
  let last = Promise.resolve();
  let unanswered = 0;

  function enqueue(event, payload) {
    if (unanswered >= MAX_UNANSWERED) {
      return refusing(ctx, new Refusal('rate_limited', {retryAfter: 1}));
    }
    unanswered += 1;
    last = last.then(() => answer(ctx, socket, event, payload)).finally(() => (unanswered -= 1));
    return last;
  }

  for (const [name, event] of Object.entries(events)) {
    socket.on(name, async (...received) => {
      const acknowledge = typeof received.at(-1) === 'function' ? received.pop() : () => {};
      acknowledge(await enqueue(event, received[0]));
    });
  }
}

/**
 * Serves sockets beside the routes. `events` maps each name that a client may send to
 * `{schema, handle(ctx, user, payload, socket)}`. A socket hears `ready` once it is in its rooms.
 */
export function serveSockets(app, ctx, events) {
  ctx.live.attach(app.server);

  ctx.live.use(async (socket, next) => {
    try {
      socket.data.user = await callerOf(ctx, socket);
      next();
    } catch (error) {
      const refusal = refusalFor(error, ctx.log);
      next(Object.assign(new Error(refusal.message), {data: refusal.toJSON()}));
    }
  });

  ctx.live.on('connection', socket => {
    dropAtExpiry(ctx, socket);
    answerInTurn(ctx, socket, events);
    enterRooms(ctx, socket).catch(error => {
      if (!(error instanceof Refusal)) ctx.log.error(error.stack);
      socket.disconnect(true);
    });
  });

  app.addHook('preClose', async () => {
    ctx.live.engine.close();
  });
}
