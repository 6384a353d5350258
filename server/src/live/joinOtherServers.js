import {Refusal} from '#core/refusals';
import {SECOND} from '#core/time';
import {repeat} from '../repeat.js';
import {dropStaleSockets} from './dropStaleSockets.js';
import {openRelay} from './relay.js';
import {handshakeError} from './sockets.js';

const CHECK_EVERY = 15 * SECOND;

/** Lets sockets hear what happens on every server of the installation. Gives `leave()`. */
export async function joinOtherServers(ctx) {
  const relay = await openRelay(ctx);
  ctx.live.io.use((socket, next) =>
    relay.isHearing() ? next() : next(handshakeError(new Refusal('unavailable'))),
  );
  const stopChecking = repeat(
    () => dropStaleSockets(ctx),
    CHECK_EVERY,
    error => ctx.log.warn(`Sockets could not be checked: ${error.message}`),
  );
  return async function leave() {
    await stopChecking();
    await relay.close();
  };
}
