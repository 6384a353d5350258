import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {makeCommunity, makePlan, makeUsers} from '../../server/testing/fixtures.js';
import {inspect} from '../support/inspect.js';
import {holdWrites, loseReplyTo} from '../support/mishaps.js';
import {startWorld} from '../support/world.js';
import {attach, startClub} from './scene.js';

async function create(page, name) {
  await page.field('Name').fill(name);
  await page.button('Sports').click();
  await page.button('Create community').click();
}

test('check 2: a new community is in Discover with 1 member, and its creator is admin', async t => {
  const world = await startWorld(t);
  const page = await world.phone({user: await world.signUp('Ana'), path: '/app/discover'});
  await page.button('Create community').click();
  await create(page, 'Fútbol Martes');
  await page.see('No posts yet');
  await page.see('Admin');
  await inspect(page, 'community-en');
  await page.button('Back').click();
  await page.see('Sports · 1 member');

  await page.text('Fútbol Martes').click();
  await page.button('Leave').click();
  await page.button('Leave and archive').click();
  await page.see('No communities yet');
});

test('Back asks during a save: a failure loses nothing, and a success ends the question', async t => {
  const world = await startWorld(t);
  const page = await world.phone({user: await world.signUp('Ana'), path: '/app/discover'});
  await page.button('Create community').click();
  const nextWrite = await holdWrites(page);
  async function createAndGoBack(name) {
    await create(page, name);
    const save = await nextWrite();
    await page.button('Back').click();
    await page.see("Leave while it's saving?");
    return save;
  }

  await (await createAndGoBack('Fútbol Martes')).abort();
  await page.text("You're offline").click();
  await page.button('Wait').click();
  assert.equal(await page.field('Name').inputValue(), 'Fútbol Martes');
  await (await createAndGoBack('Fútbol Martes')).continue();
  await page.see('No posts yet');
  await page.gone("Leave while it's saving?");
  await page.button('Back').click();
  await page.see('Sports · 1 member');

  await page.button('Create community').click();
  const leftBehind = await createAndGoBack('Pádel');
  await page.button('Leave anyway').click();
  await leftBehind.continue();
  await page.button(/^Pádel/).waitFor();
});

test('a community whose reply was lost is created once, also under a mended name', async t => {
  const world = await startWorld(t);
  const ana = await world.signUp('Ana');
  const page = await world.phone({user: ana, path: '/app/discover'});
  for (const [first, second] of [
    ['Cerros', 'Cerros'],
    ['Padle', 'Pádel'],
  ]) {
    await page.button('Create community').click();
    await page.field('Name').fill(first);
    await page.button('Sports').click();
    await loseReplyTo(page, 'Create community');
    await create(page, second);
    await page.see('No posts yet');
    await page.button('Back').click();
  }
  const {items} = await ana.get('/communities');
  assert.deepEqual(items.map(({name}) => name).sort(), ['Cerros', 'Pádel']);
});

test("Discover shows a public community's next plan, whose row there says that it is full", async t => {
  const {ana, beto, celia, club, open} = await startClub(t);
  await makePlan(ana, club, {title: 'Cerro Koi', capacity: 2}, [beto]);
  const closed = await makeCommunity(ana, [], {name: 'Peña', visibility: 'approval'});
  await makePlan(ana, closed, {title: 'Asado'});
  const page = await open(celia, {path: '/app/discover'});
  await page.see('Peña');
  assert.equal(await page.text(/Asado/).count(), 0);
  await page.button(/^Tomorrow .* Cerro Koi$/).click();
  await page.button('Open the community Cerros').click();
  await page.tab('Upcoming plans').click();
  await page.button(/^Cerros Cerro Koi .* 2\/2 going · full$/).waitFor();
});

test('check 3: a taken name gets an inline error, and search ignores accents too', async t => {
  const world = await startWorld(t);
  const [ana, beto] = await makeUsers(world, 'Ana', 'Beto');
  await makeCommunity(ana, [], {name: 'Fútbol Martes'});
  await makeCommunity(ana, [], {name: 'Guitarreada', category: 'music'});
  const page = await world.phone({user: beto, path: '/app/discover'});
  await page.see('Guitarreada');
  await inspect(page, 'discover-en');
  await page.field('Search communities').fill('futbol');
  await page.gone('Guitarreada');
  await page.button('Join: Fútbol Martes').click();
  await page.see('Member');

  await page.button('Create community').click();
  for (const name of ['fútbol martes', 'FÚTBOL MARTES', 'Fu\u0301tbol Martes']) {
    await create(page, name);
    await page.see('A community with this name already exists.');
    assert.equal(await page.field('Name').inputValue(), name);
  }
});

test('Discover puts interests first among its chips, and shows a new search from its top', async t => {
  const world = await startWorld(t);
  const ana = await world.signUp('Ana');
  const beto = await world.signUp('Beto', {interests: '["food"]'});
  await makeCommunity(ana, [beto], {name: 'Club del Asado', category: 'food'});
  for (let number = 1; number <= 15; number++)
    await makeCommunity(ana, [], {name: `Club ${number}`});
  const page = await world.phone({user: beto, path: '/app/discover'});
  const chips = page.getByRole('group', {name: 'Categories'}).getByRole('button');
  assert.match(await chips.nth(1).innerText(), /Food$/);

  await page.button('Food').click();
  await page.gone('Club 1');
  await page.see('Club del Asado');
  await page.button('Music').click();
  await page.see('No communities match');
  await page.button('All').click();

  const isLargestShown = async () => (await page.text('Club del Asado').boundingBox()).y > 160;
  await page.text('Club del Asado').hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 300);
    return !(await isLargestShown());
  });
  await page.field('Search communities').fill('club');
  await eventually(isLargestShown);
});

test('an admin edits the latest rules and the cover, and reaches the plans and their form', async t => {
  const {ana, club, url, open} = await startClub(t);
  const plan = await makePlan(ana, club);
  const page = await open(ana);
  await page.see('No posts yet');
  // Once a post has arrived live, the refetch that follows connecting is behind.
  await ana.post(`${url}/posts`, {text: 'Hola'});
  await page.see('Hola');
  await ana.put(url, {rules: 'Sin perros.'});
  await page.button('Edit').click();
  assert.equal(await page.field('Rules').inputValue(), 'Sin perros.');
  await page.field('Rules').fill('Llevá agua.');
  await attach(page, 'Add a cover');
  await page.button('Remove cover').waitFor();
  await inspect(page, 'community-form-en');
  await page.button('Save').click();

  await page.button('Create plan').click();
  await page.field('Title').waitFor();
  const saved = await ana.get(url);
  assert.equal(saved.rules, 'Llevá agua.');
  assert.match(saved.coverUrl, /^\/uploads\//);

  await page.button('Back').click();
  await page.text('Upcoming plans').click();
  await page.text(plan.title).click();
  await page.button('Open chat').waitFor();
});

test('an edit that is typed back after a lost reply is undone on the server too', async t => {
  const {ana, club, url, open} = await startClub(t);
  const page = await open(ana, {path: `/app/community-form/${club.id}`});
  await page.field('Name').fill('Serros');
  const loseReply = route => route.fetch().then(() => route.abort());
  await page.route(url, route =>
    route.request().method() === 'PUT' ? loseReply(route) : route.fallback(),
  );
  await page.button('Save').click();
  await page.see("You're offline");
  assert.equal((await ana.get(url)).name, 'Serros');

  await page.unroute(url);
  await page.field('Name').fill('Cerros');
  await page.button('Save').click();
  await page.tab('Map').waitFor();
  assert.equal((await ana.get(url)).name, 'Cerros');
});

test("a link whose id is another route's path finds no community", async t => {
  const world = await startWorld(t);
  const page = await world.phone({
    user: await world.signUp('Ana'),
    path: '/app/communities/..%2Fme',
  });
  await page.see("That doesn't exist any more.");
});
