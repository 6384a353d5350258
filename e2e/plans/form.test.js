import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity} from '../../server/testing/fixtures.js';
import {inspect} from '../support/inspect.js';
import {loseReplyTo} from '../support/mishaps.js';
import {chooseFromMenu, startClub} from './support.js';

const path = '/app/plan-form';

async function searchPlace(page, typed, name) {
  await page.button('Place: Search or drop a pin').click();
  await page.field('Search places').fill(typed);
  await page.text(name).click();
  await page.gone('Where is it?');
}

async function publish(page) {
  await page.button('Publish').click();
  await page.see('Share this plan');
}

const plansOf = async user => (await user.get('/plans')).items;

test('check 4: a plan with capacity 2 and price 0 shows "Free" and 1/2 going', async t => {
  const {world, oscar} = await startClub(t);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await world.phone({user: oscar, path, permissions});
  await page.field('Title').fill('Fútbol 5');
  await inspect(page, 'plan-form-empty-en');
  await searchPlace(page, 'salud', 'Parque de la Salud');
  await page.field('Capacity').fill('2');
  await page.field('Price (Gs.)').fill('0');
  await publish(page);
  await inspect(page, 'plan-share-en');

  await page.button('Copy link').click();
  await page.see('Link copied');
  const [{id}] = await plansOf(oscar);
  const {shareUrl} = await oscar.get(`/plans/${id}`);
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), shareUrl);
  await page.see('Free');
  await page.see('1/2 going');
  assert.equal(new URL(page.url()).pathname, `/app/plans/${id}`);
});

test('Old zone data: picking 20:00 stores 23:00Z, and the end rolls past midnight', async t => {
  const {world, oscar} = await startClub(t);
  const page = await world.phone({user: oscar, path});
  await page.addInitScript(() => {
    Date.prototype.getTimezoneOffset = () => 240;
  });
  await page.reload();
  await page.field('Title').fill('Asado');
  await searchPlace(page, 'salud', 'Parque de la Salud');
  await page.field('Start time').fill('20:00');
  await page.field('End time').fill('01:30');
  await page.field('Price (Gs.)').fill('Gs. 25,000');
  await publish(page);
  await page.see('Today 20:00 – Tomorrow 01:30');
  await page.see('Gs. 25.000 per person');

  const [{startsAt, endsAt, capacity}] = await plansOf(oscar);
  assert.deepEqual(
    [startsAt, endsAt, capacity],
    ['2027-06-15T23:00:00.000Z', '2027-06-16T04:30:00.000Z', null],
  );
});

test('mistakes are named, a pin needs a name, and the community is remembered', async t => {
  const {world, oscar} = await startClub(t);
  await makeCommunity(oscar, [], {name: 'Guitarreadas', category: 'music'});
  const page = await world.phone({user: oscar, path});
  await page.field('Price (Gs.)').fill('25,5');
  await page.field('Start time').fill('08:00');
  await page.button('Publish').click();
  for (const problem of [
    'Fill this in.',
    'Choose a community.',
    'Choose a place.',
    'Choose a time in the future.',
    'Use whole guaraníes, such as 25.000.',
  ]) {
    await page.see(problem);
  }
  await inspect(page, 'plan-form-errors-en');

  await page.field('Title').fill('Campamento');
  await page.field('Price (Gs.)').fill('');
  await page.field('Starts').fill('2027-06-18');
  await page.field('Ends').fill('2027-06-20');
  await page.button('Community: Choose a community').click();
  await page.button('Guitarreadas').click();
  await page.button('Place: Search or drop a pin').click();
  await page.button('Drop a pin').click();
  // Picked while the map still moves, so the spot is east of where it last stood.
  const map = page.getByRole('dialog').getByRole('group', {name: 'Map'});
  await map.locator('canvas').first().waitFor();
  await map.hover({position: {x: 200, y: 200}});
  await page.mouse.down();
  await map.hover({position: {x: 40, y: 200}});
  await page.button('Use this spot').press('Enter');
  await page.mouse.up();
  await page.see('Fill this in.');
  await page.field('Place').fill('Quinta de Óscar');
  await publish(page);
  await page.see('Fri 18 Jun 08:00 – Sun 20 Jun 10:00');
  const [{category, placeName, lng}] = await plansOf(oscar);
  assert.ok(lng > -57.58, `The spot stayed at ${lng}`);
  assert.deepEqual([category, placeName], ['music', 'Quinta de Óscar']);

  await page.goto(path);
  await page.button('Community: Guitarreadas').waitFor();
  await page.button('Place: Search or drop a pin').click();
  await page.see('Quinta de Óscar');
  await inspect(page, 'plan-place-search-en');
});

test('a publish whose reply is lost keeps the form, and a retry makes no second plan', async t => {
  const {world, oscar} = await startClub(t);
  const page = await world.phone({user: oscar, path});
  await page.field('Title').fill('Fútbol');
  await searchPlace(page, 'salud', 'Parque de la Salud');
  await loseReplyTo(page, 'Publish');
  assert.equal(await page.field('Title').inputValue(), 'Fútbol');

  await page.field('Title').fill('Fútbol 5');
  await publish(page);
  assert.deepEqual(
    (await plansOf(oscar)).map(plan => plan.title),
    ['Fútbol 5'],
  );
});

test('another community chosen after a lost reply makes no second plan, and says so', async t => {
  const {world, club, oscar} = await startClub(t);
  await makeCommunity(oscar, [], {name: 'Guitarreadas', category: 'music'});
  const page = await world.phone({user: oscar, path: `${path}?communityId=${club.id}`});
  await page.field('Title').fill('Fútbol 5');
  await searchPlace(page, 'salud', 'Parque de la Salud');
  await loseReplyTo(page, 'Publish');

  await page.button('Community: Fútbol Martes').click();
  await page.button('Guitarreadas').click();
  await page.button('Community: Guitarreadas').waitFor();
  await Promise.all([
    page.see('Your first try had already published it in Fútbol Martes.'),
    publish(page),
  ]);
  assert.deepEqual(
    (await plansOf(oscar)).map(plan => plan.communityId),
    [club.id],
  );
});

test('late at night it suggests the next evening, keeps an end set first, and takes "50 mil"', async t => {
  const {world, oscar} = await startClub(t);
  world.clock.set('2027-06-15T23:30:00-03:00');
  const page = await world.phone({user: oscar, path});
  await page.field('Title').fill('Fútbol 5');
  assert.equal(await page.field('Start time').inputValue(), '19:00');
  await searchPlace(page, 'salud', 'Parque de la Salud');
  await page.field('End time').fill('22:30');
  await page.field('Start time').fill('20:00');
  assert.equal(await page.field('Price (Gs.)').getAttribute('inputmode'), null);
  await page.field('Price (Gs.)').fill('50 mil');
  await publish(page);
  await page.see('Tomorrow · 20:00–22:30');
  await page.see('Fútbol 5 · Wed 16 Jun 20:00 · Parque de la Salud · Gs. 50.000');
});

test('an edit sends only what changed, and a started plan keeps its start', async t => {
  const {world, oscar, ana, bruno, publish, open} = await startClub(t);
  const plan = await publish({startsAt: '2027-06-15T14:00:00Z', capacity: 4}, [ana, bruno]);
  world.clock.set('2027-06-15T14:30:00Z');
  const page = await open(oscar, plan);
  await page.see('In progress');
  await chooseFromMenu(page, 'Edit plan');
  await page.see("The plan has started, so its start can't change.");
  assert.equal(await page.field('Start time').count(), 0);

  await page.field('Capacity').fill('2');
  await page.button('Save').click();
  await page.see('More people than that are already going.');
  await inspect(page, 'plan-form-edit-en');
  await page.field('Capacity').fill('');
  await page.field('End time').fill('14:00');
  const sent = page.waitForRequest(request => request.method() === 'PUT');
  await page.button('Save').click();
  assert.deepEqual((await sent).postDataJSON(), {
    capacity: null,
    endsAt: '2027-06-15T17:00:00.000Z',
  });
  await page.see('Today · 11:00–14:00');
  await page.see('3 going');
});

test('an edit that is typed back after a server fault is undone on the server too', async t => {
  const {world, oscar, publish, open} = await startClub(t);
  const plan = await publish({title: 'Fútbol 5'});
  const url = `/plans/${plan.id}`;
  const page = await open(oscar, plan);
  await chooseFromMenu(page, 'Edit plan');
  await page.field('Title').fill('Pádel');
  const failAfterSaving = route =>
    route.fetch().then(() => route.fulfill({status: 500, json: {code: 'internal'}}));
  await page.route(world.url + url, route =>
    route.request().method() === 'PUT' ? failAfterSaving(route) : route.fallback(),
  );
  await page.button('Save').click();
  await page.getByText(/went wrong/).waitFor();
  assert.equal((await oscar.get(url)).title, 'Pádel');

  await page.unroute(world.url + url);
  await page.field('Title').fill('Fútbol 5');
  await page.button('Save').click();
  await page.button('Open chat').waitFor();
  assert.equal((await oscar.get(url)).title, 'Fútbol 5');
});

test('someone with no community is led to Discover', async t => {
  const {world} = await startClub(t);
  const page = await world.phone({user: await world.signUp('Diego'), path});
  await page.see('Join a community to create a plan');
  await page.button('Discover communities').click();
  await page.waitForURL('**/app/discover');
});
