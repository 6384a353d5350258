import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_MAP_PLANS} from '#core/limits';
import {socketOf} from '../live/scene.js';
import {stored} from '../plans/support.js';
import {dialogButton} from '../support/dialogButton.js';
import {isMapReply, pinOf, seePins, watchPlanRequests} from './mapPage.js';
import {ENCARNACION, june, SPOTS, startScene} from './scene.js';

test('check 6: filtering to sports leaves one pin', async t => {
  const scene = await startScene(t);
  await scene.plan({title: 'Fútbol', category: 'sports', startsAt: june(16, '08:00')});
  await scene.plan({
    ...SPOTS.costanera,
    title: 'Peña',
    category: 'music',
    startsAt: june(16, '21:00'),
  });
  const page = await scene.open();
  await seePins(page, ['Fútbol', 'Peña']);
  const requests = watchPlanRequests(page);

  await page.button('Filters').click();
  await dialogButton(page, 'Show 2 plans').waitFor();
  await dialogButton(page, 'Sports').click();
  await dialogButton(page, 'Show 1 plan').click();

  await seePins(page, ['Fútbol']);
  await page.button('Filters · 1').waitFor();
  assert.deepEqual(
    requests.filter(query => Object.keys(query).length),
    [],
  );
});

test('days, a chosen date and bands narrow the map and the list alike', async t => {
  const scene = await startScene(t);
  await scene.plan({title: 'Hoy', startsAt: june(15, '12:00')});
  await scene.plan({...SPOTS.costanera, title: 'Mañana', startsAt: june(16, '06:00')});
  await scene.plan({...SPOTS.olimpia, title: 'Trasnoche', startsAt: june(19, '01:00')});
  await scene.plan({...SPOTS.defensores, title: 'Lunes', startsAt: june(21, '18:00')});
  const page = await scene.open();

  const days = {Today: ['Hoy'], Tomorrow: ['Mañana'], 'This week': ['Hoy', 'Mañana', 'Trasnoche']};
  for (const [chip, titles] of Object.entries(days)) {
    await page.button(chip).click();
    await seePins(page, titles);
  }

  await page.button('Filters · 1').click();
  await dialogButton(page, 'Pick a date').click();
  await page.field('Date').fill('2027-06-18');
  await dialogButton(page, 'No plans match').waitFor();
  await dialogButton(page, 'Night 18–06').click();
  await dialogButton(page, 'Show 1 plan').click();
  await seePins(page, ['Trasnoche']);

  await page.button('Show as a list').click();
  await page.see('1 plan');
  await page.button('Fri 18 Jun').click();
  await page.see('2 plans');
  const rows = await page.getByText(/^(Trasnoche|Lunes)$/).allTextContents();
  assert.deepEqual(rows, ['Trasnoche', 'Lunes']);
});

/** Makes the page's Date put Asunción at UTC-4, as zone data from before October 2024 does in June. */
function believeOldZoneData() {
  Date.prototype.getTimezoneOffset = () => 240;
  for (const part of ['FullYear', 'Month', 'Date', 'Day', 'Hours']) {
    Date.prototype[`get${part}`] = function () {
      return new Date(this - 4 * 3_600_000)[`getUTC${part}`]();
    };
  }
}

test('old zone data: a plan at 21:00 UTC is at 18:00, and at night', async t => {
  const scene = await startScene(t);
  await scene.plan({startsAt: '2027-06-15T21:00:00Z'});
  const page = await scene.open();
  await page.addInitScript(believeOldZoneData);
  await page.reload();
  assert.equal(await page.evaluate(() => new Date('2027-06-15T21:00:00Z').getHours()), 17);

  await pinOf(page, 'Fútbol 5').click();
  await page.see('Today 18:00');
  await page.button('Filters').click();
  await dialogButton(page, 'Afternoon 12–18').click();
  await dialogButton(page, 'No plans match').waitFor();
  await dialogButton(page, 'Clear').click();
  await dialogButton(page, 'Night 18–06').click();
  await dialogButton(page, 'Show 1 plan').waitFor();
});

test("Saturday night has a weekend's trip, and not Friday's plan that ends after midnight", async t => {
  const scene = await startScene(t);
  await scene.plan({title: 'Viernes', startsAt: june(18, '22:00'), endsAt: june(19, '00:30')});
  const weekend = {startsAt: june(18, '16:00'), endsAt: june(20, '12:00')};
  await scene.plan({...SPOTS.olimpia, ...weekend, title: 'Viaje'});
  const page = await scene.open();
  await seePins(page, ['Viernes', 'Viaje']);

  await page.button('Filters').click();
  await dialogButton(page, 'Pick a date').click();
  await page.field('Date').fill('2027-06-19');
  await dialogButton(page, 'Night 18–06').click();
  await dialogButton(page, 'Show 1 plan').click();
  await seePins(page, ['Viaje']);
});

async function startFullMap(t) {
  const scene = await startScene(t);
  const first = await scene.plan({startsAt: june(16, '07:00')});
  for (let count = 1; count < MAX_MAP_PLANS; count++) {
    await scene.plan({...ENCARNACION, startsAt: june(16, count <= 131 ? '20:00' : '08:00')});
  }
  return {scene, first};
}

test('past the limit of one reply, a band alone finds every match', async t => {
  const {scene} = await startFullMap(t);
  for (let count = 0; count < 95; count++) await scene.plan({startsAt: june(18, '20:00')});
  const page = await scene.open();

  await page.button('Filters').click();
  await dialogButton(page, 'Night 18–06').click();
  await dialogButton(page, 'Show 226 plans').click();
  await seePins(page, ['95 plans']);
});

test('a first page that was on its way during a reconnect is read again', async t => {
  const {scene, first} = await startFullMap(t);
  await scene.plan({...SPOTS.olimpia, title: 'Último', startsAt: june(18, '20:00')});
  const json = await scene.ana.get('/plans');
  await scene.oscar.post(`/plans/${first.id}/cancel`);
  const page = await scene.open({path: '/health'});
  let held;
  await page.route(isMapReply, route => (held = route), {times: 1});
  await page.goto('/');

  await socketOf(scene, scene.ana);
  await scene.plan({...SPOTS.costanera, title: 'Oído', startsAt: june(19, '20:00')});
  await stored(page, 'Oído');
  await held.fulfill({json});
  await seePins(page, ['Último', 'Oído']);
});
