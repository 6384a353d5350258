import {Refusal} from '#core/refusals';
import {validate} from '#core/schemas/validate';
import {authenticate} from '../accounts/accessTokens.js';
import {refusalFor} from '../http/errors.js';
import {rooms} from './createLive.js';

async function callerOf(ctx, socket) {
  const user = await authenticate(ctx, socket.handshake.auth.token);
  if (!user.hasProfile) throw new Refusal('profile_required');
  return user;
}

async function enterRooms(ctx, socket) {
  const {id, sessionId} = socket.data.user;
  // Its own rooms first, and the checks after, so that no eviction can fall in between.
  socket.join([rooms.user(id), rooms.session(sessionId)]);
  const memberships = await ctx.db
    .selectFrom('memberships')
    .select('communityId')
    .where('userId', '=', id)
    .where('status', '=', 'active')
    .execute();
  socket.join(memberships.map(({communityId}) => rooms.community(communityId)));
  await callerOf(ctx, socket);
  socket.emit('ready');
}

function answer(ctx, socket, {schema, handle}) {
  return async (...received) => {
    const acknowledge = typeof received.at(-1) === 'function' ? received.pop() : () => {};
    try {
      const user = await callerOf(ctx, socket);
      const {value, fields} = validate(schema, received[0]);
      if (fields) throw Refusal.fields(fields);
      acknowledge({ok: true, ...(await handle(ctx, user, value, socket))});
    } catch (error) {
      acknowledge({ok: false, ...refusalFor(error, ctx.log).toJSON()});
    }
  };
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
    for (const [name, event] of Object.entries(events)) socket.on(name, answer(ctx, socket, event));
    enterRooms(ctx, socket).catch(() => socket.disconnect(true));
  });

  app.addHook('preClose', async () => {
    ctx.live.engine.close();
  });
}
