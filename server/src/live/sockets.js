import {setImmediate} from 'node:timers/promises';
import {readAccessToken} from '../accounts/accessTokens.js';
import {refusalFor} from '../http/errors.js';
import {callerOf} from './callerOf.js';
import {createAnswerer} from './createAnswerer.js';
import {enterRooms} from './enterRooms.js';
import {handshakeError} from './handshakeError.js';

/** Listening needs a live token too. */
function dropAtExpiry(ctx, socket) {
  const {expiresAt} = readAccessToken(ctx, socket.handshake.auth.token);
  const timer = setTimeout(() => socket.disconnect(true), expiresAt - ctx.now());
  socket.on('disconnect', () => clearTimeout(timer));
}

/**
 * Serves sockets beside the routes. `events` maps each name that a client may send to
 * `{schema, handle(ctx, user, payload, socket)}`. A socket hears `ready` once it is in its rooms.
 */
export function serveSockets(app, ctx, events) {
  const answerer = createAnswerer(ctx, events);
  let isClosing = false;

  function allowRequest(request, decide) {
    try {
      ctx.limits.spendAddress('connections', request);
    } catch (error) {
      return decide(refusalFor(error, ctx.log).code, false);
    }
    decide(null, !isClosing);
  }
  ctx.live.attach(app.server, {allowRequest});

  ctx.live.use(async (socket, next) => {
    try {
      socket.data.user = await callerOf(ctx, socket);
      ctx.limits.spend('handshakes', socket.data.user.id);
      next();
    } catch (error) {
      next(handshakeError(refusalFor(error, ctx.log)));
    }
  });

  ctx.live.on('connection', socket => {
    dropAtExpiry(ctx, socket);
    answerer.serve(socket);
    enterRooms(ctx, socket).catch(error => {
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
    ctx.live.engine.close();
  });
}
