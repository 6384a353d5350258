import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LIMITS} from '#core/limits';
import {makeCommunity, makePlan} from '../../server/testing/fixtures.js';
import {startClub} from '../communities/scene.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';

async function openCalendarWith(t, ...plans) {
  const world = await startWorld(t);
  const ana = await world.signUp('Ana');
  const community = await makeCommunity(ana);
  for (const plan of plans) await makePlan(ana, community, plan);
  return world.phone({user: ana, path: '/app/calendar'});
}

test('check 8: tomorrow has a dot, and the calendar opens on its plan', async t => {
  const page = await openCalendarWith(t, {title: 'Fútbol 5'});
  await page.see('Fútbol 5');
  const tomorrow = page.button('Wednesday 16 June, 1 plan');
  assert.equal(await tomorrow.getByTestId('dot').count(), 1);
  assert.equal(await tomorrow.getAttribute('aria-pressed'), 'true');
  await inspect(page, 'calendar-en');

  await page.button('Today').click();
  await page.see('No plans yet');
  await tomorrow.click();
  await page.see('Fútbol 5');
});

test('a month of over 100 plans is whole, and at 320 wide each day is a full target', async t => {
  const world = await startWorld(t, {env: {RATE_LIMITS: 'off'}});
  const ana = await world.signUp('Ana');
  const community = await makeCommunity(ana);
  for (let count = 0; count < LIMITS.pageSize.max; count++) await makePlan(ana, community);
  await makePlan(ana, community, {startsAt: '2027-06-30T20:00:00-03:00'});
  const page = await world.phone({user: ana, path: '/app/calendar', width: 320});
  await page.button('Wednesday 30 June, 1 plan').waitFor();
  const {width} = await page.button('Wednesday 16 June, 100 plans').boundingBox();
  assert.ok(width >= 44, `A day is ${width} wide`);
});

test('a plan past midnight marks both days, and one that ends at midnight only its own', async t => {
  const page = await openCalendarWith(
    t,
    {startsAt: '2027-06-18T22:00:00-03:00', endsAt: '2027-06-19T02:00:00-03:00'},
    {startsAt: '2027-06-18T21:00:00-03:00', endsAt: '2027-06-19T00:00:00-03:00'},
  );
  await page.button('Friday 18 June, 2 plans').waitFor();
  await page.button('Saturday 19 June, 1 plan').waitFor();
  await page.button('Sunday 20 June, no plans').waitFor();
});

test('a waitlisted plan is labelled, and a cancelled one struck through, with a hollow dot', async t => {
  const {world, ana, beto, celia, club, url} = await startClub(t);
  await celia.post(`${url}/membership`);
  const startsAt = '2027-06-15T23:00:00Z';
  await makePlan(ana, club, {title: 'Lleno', startsAt, capacity: 2}, [celia, beto]);
  const {id} = await makePlan(ana, club, {title: 'Llovió', startsAt}, [beto]);
  await ana.post(`/plans/${id}/cancel`);

  const page = await world.phone({user: beto, path: '/app/calendar'});
  await page.see(/^Waitlisted/);
  const struck = title =>
    page.text(title).evaluate(text => getComputedStyle(text).textDecorationLine);
  assert.deepEqual([await struck('Lleno'), await struck('Llovió')], ['none', 'line-through']);
  const dots = kind => page.getByTestId(kind).count();
  assert.deepEqual([await dots('dot'), await dots('hollow dot')], [1, 1]);
  await inspect(page, 'calendar-cancelled');
});
