import {after} from 'node:test';
import {chromium} from 'playwright-core';
import {startMailbox} from '../../server/testing/mailbox.js';
import {startServer, TEST_TIME} from '../../server/testing/server.js';
import {CHROMIUM_ARGS, findChromium} from './chromium.js';
import {openPhone} from './phone.js';

let launching;
after(async () => (await launching)?.close());

/** The one browser of a test file. */
export const launchBrowser = () =>
  (launching ??= chromium.launch({executablePath: findChromium(), args: CHROMIUM_ARGS}));

/**
 * A fresh server with a mailbox, whose clock runs on from `time`. Besides what `startServer` gives,
 * `phone(options)` opens a browser on it, and `mailbox` reads what it sends.
 */
export async function startWorld(t, {env, time = TEST_TIME} = {}) {
  const mailbox = await startMailbox(t);
  const server = await startServer(t, {env: {...mailbox.env, ...env}, time: null});
  server.clock.set(time);
  const browser = await launchBrowser();
  return {...server, mailbox, phone: options => openPhone(t, browser, server, options)};
}
