import {randomUUID} from 'node:crypto';
import {sendMessage} from '../../server/src/chat/sending.js';
import {rooms, socketsIn} from '../../server/src/live/createLive.js';
import {eventually} from '../../server/testing/eventually.js';

/** Writes in a chat without a connection, so that all traffic is the page's. */
export const say = ({ctx}, user, plan, text) =>
  sendMessage(ctx, user, {planId: plan.id, clientId: randomUUID(), text});

/** Waits for the server's end of the user's socket. */
export const socketOf = ({ctx}, user) =>
  eventually(() => socketsIn(ctx.live.io, rooms.user(user.id)).find(({data}) => data.isReady));

/** Closes the app while `act()` runs, and opens it again at `path`. */
export async function whileClosed(page, act, path = '/') {
  await page.goto('/health');
  await act();
  await page.goto(path);
}
