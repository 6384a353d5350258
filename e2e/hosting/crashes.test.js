import assert from 'node:assert/strict';
import {test} from 'node:test';
import pino from 'pino';
import {eventually} from '../../server/testing/eventually.js';
import {startServer} from '../../server/testing/server.js';
import {inspect} from '../support/inspect.js';
import {signedInState} from '../support/phone.js';
import {launchBrowser, startWorld} from '../support/world.js';

/** A page of its own, since an uncaught error in a phone's fails the test. */
async function startScene(t, viewport) {
  const crashes = [];
  const log = pino({level: 'warn'}, {write: line => crashes.push(JSON.parse(line).crash)});
  const server = await startServer(t, {log, time: null});
  const storageState = await signedInState(server, await server.signUp('Ana'));
  const browser = await launchBrowser();
  const page = await browser.newPage({baseURL: server.url, locale: 'en', viewport, storageState});
  t.after(() => page.close());
  return {crashes, page, button: name => page.getByRole('button', {name})};
}

test('a part of the app that cannot be drawn offers a restart, which mends it', async t => {
  const {crashes, page, button} = await startScene(t, {width: 390, height: 844});
  await page.route('**/signedInStacks-*', route => route.abort(), {times: 1});
  await page.goto('/');
  await button('Restart the app').waitFor();
  await inspect(page, 'crash-390');
  assert.equal((await eventually(() => crashes[0])).platform, 'web');
  assert.match(crashes[0].frames[0], /@[\w-]+\.js:\d+:\d+$/);

  await Promise.all([page.waitForEvent('load'), button('Restart the app').click()]);
  await page.getByRole('tab', {name: 'Calendar'}).waitFor();
});

test('an error outside drawing reaches the log without its words, and can be put off', async t => {
  const {crashes, page, button} = await startScene(t, {width: 320, height: 568});
  await page.goto('/');
  await page.getByRole('tab', {name: 'Calendar'}).click();

  await page.evaluate(() => {
    const stack = 'at chrome-extension://abc/content.js:1:1';
    reportError(Object.assign(new EvalError(), {stack}));
    setTimeout(() => JSON.parse('mi secreto'));
  });
  await button('Restart the app').waitFor();
  await inspect(page, 'crash-320');
  await button('Not now').click();
  await page.getByRole('tab', {name: 'Calendar', selected: true}).click();

  await page.evaluate(() => void Promise.reject(new RangeError('mi secreto')));
  await button('Restart the app').waitFor();
  await eventually(() => crashes.length >= 2);
  assert.deepEqual(
    crashes.map(({name}) => name),
    ['SyntaxError', 'RangeError'],
  );
  assert.doesNotMatch(JSON.stringify(crashes), /secreto/);
});

test('a browser never asks to be updated', async t => {
  const world = await startWorld(t, {env: {MIN_APP_VERSION: '99.0.0'}});
  const page = await world.phone({user: await world.signUp('Ana'), crashes: true});
  await page.waitForLoadState('networkidle');
  await page.tab('Calendar').click();
  await page.see('No plans yet');
});
