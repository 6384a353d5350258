import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, MINUTE} from '#core/time';
import {eventually} from '../../server/testing/eventually.js';
import {socketOf} from '../live/scene.js';
import {stored} from '../plans/support.js';
import {inspect} from '../support/inspect.js';
import {isMapReply, pinOf, seePins} from './mapPage.js';
import {june, SPOTS, startScene} from './scene.js';

test('a plan that is created, changed, filled or cancelled shows so by itself', async t => {
  const scene = await startScene(t);
  const page = await scene.open();
  await page.see('No upcoming plans');

  const {id} = await scene.plan({capacity: 2});
  await pinOf(page, 'Fútbol 5').click();
  await scene.oscar.put(`/plans/${id}`, {title: 'Fútbol 7', ...SPOTS.olimpia});
  await seePins(page, ['Fútbol 7']);
  await page.see('Club Olimpia');

  await (await scene.member()).post(`/plans/${id}/rsvp`);
  await page.see('2/2 · full');
  await page.button('Join waitlist').waitFor();

  await scene.oscar.post(`/plans/${id}/cancel`);
  await seePins(page, []);
  await page.gone('Fútbol 7');
});

test('what happened while the connection was down shows once it is back', async t => {
  const scene = await startScene(t);
  const {id} = await scene.plan();
  const page = await scene.open();
  await seePins(page, ['Fútbol 5']);

  await page.cutOff();
  await scene.oscar.post(`/plans/${id}/cancel`);
  await scene.plan({...SPOTS.olimpia, title: 'Vóley'});
  await page.reconnect();
  await seePins(page, ['Vóley']);
});

test('a plan that has started stays, in progress, until its end by the clock', async t => {
  const scene = await startScene(t);
  await scene.plan({title: 'Campamento', startsAt: june(18, '16:00'), endsAt: june(20, '12:00')});
  await scene.plan({...SPOTS.olimpia, title: 'Tarde', startsAt: june(20, '15:00')});

  scene.clock.set(june(19, '10:00'));
  const saturday = await scene.open();
  await saturday.button('Today').click();
  await seePins(saturday, ['Campamento']);
  await pinOf(saturday, 'Campamento').click();
  await saturday.see('In progress');

  // With no connection, only the device's clock can end it.
  scene.clock.set(june(20, '11:50'));
  const sunday = await scene.open();
  await seePins(sunday, ['Campamento', 'Tarde']);
  await sunday.cutOff();
  await sunday.clock.pauseAt(june(20, '11:59:55'));
  await seePins(sunday, ['Campamento', 'Tarde']);
  await sunday.clock.runFor(MINUTE / 6);
  await seePins(sunday, ['Tarde']);
});

test('a slow map reply that arrives after the answer to Join does not undo it', async t => {
  const scene = await startScene(t);
  const {id} = await scene.plan({capacity: 10});
  const page = await scene.open();
  await pinOf(page, 'Fútbol 5').click();

  // Only a reply can bring a plan that was made while the connection was down.
  await page.cutOff();
  await scene.plan({...SPOTS.olimpia, title: 'Vóley'});
  // Each reply is read at once, and handed over only when the test says so.
  const held = [];
  await page.route(isMapReply, async route => {
    const json = await scene.ana.get('/plans');
    held.push({json, release: () => route.fulfill({json})});
  });
  await page.reconnect();
  await eventually(() => held.length);
  assert.equal(held[0].json.items.find(plan => plan.id === id).myRsvp, null);

  await page.button('Join').click();
  await page.see('Going');
  await held[0].release();
  await seePins(page, ['Fútbol 5', 'Vóley']);
  assert.equal(await page.text('Going').count(), 1);
  assert.equal(await page.text('2/10 · 8 left').count(), 1);
});

test('offline, the last map opens with its age, and Join says why it cannot', async t => {
  const scene = await startScene(t);
  await scene.plan();
  const page = await scene.open();
  await seePins(page, ['Fútbol 5']);
  await page.waitForFunction(() => localStorage['persist:local-plans'].includes('Fútbol 5'));

  await page.cutOff();
  scene.clock.advance(150 * MINUTE);
  await page.clock.setSystemTime(scene.clock.now());
  await page.reload();
  await page.see("You're offline · updated 2 h ago");
  await pinOf(page, 'Fútbol 5').click();
  await inspect(page, 'map-offline');
  await page.button('Join').click();
  await page.see("You're offline");

  await page.reconnect();
  await page.gone("You're offline · updated 2 h ago");
});

test("on a device whose clock is a day fast, the server's clock decides, offline too", async t => {
  const scene = await startScene(t);
  await scene.plan({startsAt: june(15, '20:00')});
  const page = await scene.open({path: '/health'});
  await page.clock.setSystemTime(scene.clock.now() + DAY);
  await page.goto('/');
  await seePins(page, ['Fútbol 5']);
  await stored(page, 'Fútbol 5');

  await page.cutOff();
  await page.reload();
  await pinOf(page, 'Fútbol 5').click();
  await page.see('Today 20:00');
  await page.reconnect();
  await page.gone(/^You're offline/);
  await socketOf(scene, scene.ana);

  // Setting the clock right does not make earlier reads look newer than the next connection.
  await page.cutOff();
  await page.clock.setSystemTime(scene.clock.now());
  await scene.plan({...SPOTS.costanera, title: 'Vóley'});
  await page.reconnect();
  await seePins(page, ['Fútbol 5', 'Vóley']);
});
