import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE, SECOND} from '#core/time';
import {holdToken} from '../../server/src/live/sockets.js';
import {eventually} from '../../server/testing/eventually.js';
import {pinOf} from '../map/mapPage.js';
import {SPOTS, startScene} from '../map/scene.js';
import {say, socketOf} from './scene.js';

/** Counts at the server: the requests made, and the bytes sent, with headers and socket frames. */
function startMeter(scene) {
  const connections = [];
  const requests = [];
  scene.app.server.on('connection', connection => connections.push(connection));
  scene.app.server.on('request', ({method, url, headers}) => {
    if (headers['sec-fetch-dest'] === 'empty') requests.push(`${method} ${url.split('?')[0]}`);
  });
  const bytesSent = () => connections.reduce((sum, {bytesWritten}) => sum + bytesWritten, 0);

  /** Waits until a second on the page's own clock brings no traffic. */
  const atRest = page =>
    eventually(async () => {
      await socketOf(scene, scene.ana);
      const before = bytesSent();
      await page.evaluate(pause => new Promise(resolve => setTimeout(resolve, pause)), SECOND);
      return bytesSent() === before;
    });

  async function costOf(page, act) {
    await atRest(page);
    const before = bytesSent();
    requests.length = 0;
    await act();
    await atRest(page);
    return {requests: [...requests], bytes: bytesSent() - before};
  }

  async function assertReconnectIsCheap(page) {
    const {requests, bytes} = await costOf(page, async () =>
      (await socketOf(scene, scene.ana)).disconnect(true),
    );
    assert.ok(requests.includes('GET /plans') && requests.length <= 5, requests.join());
    assert.ok(bytes <= 3000, `${bytes} bytes`);
  }

  return {atRest, costOf, assertReconnectIsCheap};
}

test('on a map of 200 plans, joins, a new token and a reconnect cost next to nothing', async t => {
  const scene = await startScene(t);
  for (let count = 1; count < 200; count++) await scene.plan(SPOTS.olimpia);
  const {id} = await scene.plan({capacity: 20});
  const others = await Promise.all(Array.from({length: 10}, scene.member));
  const {costOf, assertReconnectIsCheap} = startMeter(scene);
  const page = await scene.open();
  await pinOf(page, 'Fútbol 5').click();

  // Each is seen before the next, so that the server merges none of them.
  const joins = await costOf(page, async () => {
    for (const [index, other] of others.entries()) {
      await other.post(`/plans/${id}/rsvp`);
      await page.see(`${index + 2}/20 · ${18 - index} left`);
    }
  });
  assert.deepEqual(joins.requests, []);
  assert.ok(joins.bytes < 6000, `${joins.bytes} bytes`);

  await page.button('View plan').click();
  const own = await costOf(page, async () => {
    await page.button('Join').click();
    await page.see('Going');
  });
  assert.deepEqual(own.requests, [`POST /plans/${id}/rsvp`]);

  const socket = await socketOf(scene, scene.ana);
  const expiry = await costOf(page, async () => {
    const {token, user} = socket.data;
    scene.clock.advance(14 * MINUTE);
    // The server's timers do not follow the test's clock.
    holdToken(scene.ctx, socket, token, user.expiresAt);
    await eventually(() => socket.data.token !== token);
    scene.clock.advance(2 * MINUTE);
    await scene.oscar.put(`/plans/${id}`, {title: 'Fútbol 7'});
    await page.see('Fútbol 7');
  });
  assert.deepEqual(expiry.requests, ['POST /auth/refresh']);
  assert.ok(socket.connected);

  // The first one reads the lists that those joins changed.
  socket.disconnect(true);
  await assertReconnectIsCheap(page);
});

test('a reconnect costs as little in a long chat, which stays where it was scrolled to', async t => {
  const scene = await startScene(t);
  const plan = await scene.plan({}, [scene.ana]);
  for (let number = 1; number <= 160; number++) await say(scene, scene.oscar, plan, `m${number}`);
  const {assertReconnectIsCheap} = startMeter(scene);
  const page = await scene.open({path: `/app/plans/${plan.id}`});
  await page.button('Open chat').click();
  await page.see('m160');
  await page.mouse.move(200, 400);
  await eventually(async () => {
    await page.mouse.wheel(0, -900);
    return page.text('m1').isVisible();
  });

  await assertReconnectIsCheap(page);
  await page.see('m1');
});

test('a visit in which nothing changed writes nothing to the device', async t => {
  const scene = await startScene(t);
  const plan = await scene.plan({}, [scene.ana]);
  await scene.oscar.put(`/plans/${plan.id}`, {pricePyg: 5000});
  await scene.plan({...SPOTS.olimpia, title: 'Vóley'});
  const {atRest} = startMeter(scene);
  const page = await scene.open();

  async function visit() {
    await pinOf(page, 'Fútbol 5').click();
    await page.button('View plan').click();
    await page.button('Open chat').click();
    await page.see('No messages yet');
    (await socketOf(scene, scene.ana)).disconnect(true);
    await atRest(page);
    await page.button('Back').click();
    await page.button('Back').click();
    for (const name of ['Calendar', 'Communities', 'Map']) await page.tab(name).click();
    await atRest(page);
  }

  await visit();
  await page.addInitScript(() => {
    const {setItem} = Storage.prototype;
    window.written = [];
    Storage.prototype.setItem = function (key, value) {
      window.written.push(key);
      setItem.call(this, key, value);
    };
  });
  await page.reload();
  await visit();
  assert.deepEqual(await page.evaluate(() => window.written), []);

  await scene.plan({...SPOTS.costanera, title: 'Peña'});
  await page.waitForFunction(() => window.written.length);
});
