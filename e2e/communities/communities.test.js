import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {makeCommunity, makePlan, makeUsers} from '../../server/testing/fixtures.js';
import {inspect} from '../support/inspect.js';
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

test('Back waits for a save, so that a failure loses nothing and a success opens its result', async t => {
  const world = await startWorld(t);
  const page = await world.phone({user: await world.signUp('Ana'), path: '/app/discover'});
  const saves = [];
  await page.route('/communities', route =>
    route.request().method() === 'POST' ? saves.push(route) : route.fallback(),
  );
  async function createAndGoBack() {
    await create(page, 'Fútbol Martes');
    const save = await eventually(() => saves.pop());
    await page.button('Back').click();
    return save;
  }

  await page.button('Create community').click();
  await (await createAndGoBack()).abort();
  await page.button('Keep editing').click();
  await page.text("You're offline").click();
  await (await createAndGoBack()).continue();
  await page.see('No posts yet');
  await page.button('Back').click();
  await page.see('Sports · 1 member');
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
