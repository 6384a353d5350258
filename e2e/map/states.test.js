import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {makeCommunity} from '../../server/testing/fixtures.js';
import {inspect} from '../support/inspect.js';
import {dragMap, isMapReply, pinOf, seePins} from './mapPage.js';
import {ENCARNACION, startScene} from './scene.js';

const IN_ENCARNACION = {latitude: ENCARNACION.lat, longitude: ENCARNACION.lng};
const ALLOWED = {permissions: ['geolocation'], geolocation: IN_ENCARNACION};

test('check 7: with no communities the map says to join one, and leads to Discover', async t => {
  const scene = await startScene(t);
  await scene.plan();
  const page = await scene.open({user: await scene.signUp('Nuevo')});

  await page.see('Join a community to see plans');
  await seePins(page, []);
  await inspect(page, 'map-empty');
  await page.button('Discover communities').click();
  await page.waitForURL('**/app/discover');
});

test('a pending request is named, and its approval fills the map', async t => {
  const scene = await startScene(t);
  const closed = await makeCommunity(scene.oscar, [], {visibility: 'approval'});
  await scene.plan({communityId: closed.id});
  const user = await scene.signUp('Nuevo');
  await user.post(`/communities/${closed.id}/membership`);
  const page = await scene.open({
    user,
    language: 'es',
    width: 320,
    viewport: {width: 320, height: 568},
  });

  await page.see('Esperando aprobación');
  await inspect(page, 'map-pending');
  await scene.oscar.put(`/communities/${closed.id}/members/${user.id}`, {status: 'active'});
  await seePins(page, ['Fútbol 5']);
});

test('no plans, none in this area and none that match each have their way out', async t => {
  const scene = await startScene(t);
  const page = await scene.open();
  await page.button('Create the first plan').waitFor();

  await scene.plan(ENCARNACION);
  await page.see('No plans in this area');
  await inspect(page, 'map-none-here');
  await page.button('Show the nearest').click();
  await seePins(page, ['Fútbol 5']);
  await page.gone('No plans in this area');

  await page.button('Today').click();
  await page.see('No plans match these filters');
  await page.button('Clear filters').click();
  await seePins(page, ['Fútbol 5']);
});

test('a map that could not load says so, and Retry loads it', async t => {
  const scene = await startScene(t);
  await scene.plan();
  const page = await scene.open({path: '/health'});
  await page.route(isMapReply, route => route.fulfill({status: 500, json: {code: 'internal'}}));
  await page.goto('/');

  await page.see("Couldn't load this");
  await inspect(page, 'map-failed');
  await page.unroute(isMapReply);
  await page.button('Retry').click();
  await seePins(page, ['Fútbol 5']);
});

test('with location allowed the map goes to the device, and the button goes back to it', async t => {
  const scene = await startScene(t);
  await scene.plan();
  await scene.plan({...ENCARNACION, title: 'Playa'});
  const page = await scene.open(ALLOWED);

  await seePins(page, ['Playa']);
  assert.equal(await page.button('Turn on').count(), 0);
  await dragMap(page, 0, 500);
  await page.see('No plans in this area');
  await page.button('Go to my location').click();
  await page.gone('No plans in this area');
  await seePins(page, ['Playa']);
});

test('a location that arrives after the user has moved the map leaves it alone', async t => {
  const scene = await startScene(t);
  await scene.plan();
  const page = await scene.open({path: '/health'});
  await page.addInitScript(coords => {
    navigator.geolocation.getCurrentPosition = found => (window.arrive = () => found({coords}));
  }, IN_ENCARNACION);
  await page.goto('/');

  await seePins(page, ['Fútbol 5']);
  await dragMap(page, -60, 0);
  await page.evaluate(() => window.arrive());
  await page.locator('.map-here').waitFor({state: 'attached'});
  await pinOf(page, 'Fútbol 5').click();
  await page.button('Join').waitFor();
});

test('with location denied the map shows the home city, and says how to allow it', async t => {
  const scene = await startScene(t);
  await scene.plan({...ENCARNACION, title: 'Playa'});
  await scene.plan();
  const home = {homeCity: 'Encarnación', homeLat: -27.33, homeLng: -55.87};
  await scene.ana.put('/me', {displayName: 'Ana', interests: ['sports'], ...home});
  const page = await scene.open();

  await page.see('Location is off. Showing Encarnación.');
  await seePins(page, ['Playa']);
  await page.button('Turn on').click();
  await page.see('Turn on location');
  await page.context().setGeolocation({latitude: -25.28, longitude: -57.6});
  await page.context().grantPermissions(['geolocation']);
  await page.button('Retry').click();
  await seePins(page, ['Fútbol 5']);
  await page.gone('Location is off. Showing Encarnación.');
});

test("the operator's tiles and their credit take the outline's place", async t => {
  const asked = [];
  const tiles = createServer((request, reply) => {
    asked.push(request.url);
    reply.setHeader('content-type', 'image/svg+xml');
    reply.end('<svg xmlns="http://www.w3.org/2000/svg"/>');
  }).listen(0, '127.0.0.1');
  await once(tiles, 'listening');
  t.after(() => tiles.close().closeAllConnections());
  const MAP_TILES_URL = `http://127.0.0.1:${tiles.address().port}/{z}/{x}/{y}.png`;
  const scene = await startScene(t, {env: {MAP_TILES_URL, MAP_ATTRIBUTION: '© Our tiles'}});
  const page = await scene.open();

  await page.see('© Our tiles');
  await eventually(() => asked.includes('/12/1392/2345.png'));
  assert.equal(await page.locator('canvas, .map-name').count(), 0);
});
