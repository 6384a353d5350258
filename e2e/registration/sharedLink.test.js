import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY} from '#core/time';
import {startClub} from '../plans/support.js';
import {inspect} from '../support/inspect.js';
import {withPassword} from './accounts.js';
import {advance, enterByCode, fillProfile, restartAfterStoring, signIn} from './steps.js';

const GAME = {
  title: 'Fútbol 5 de los martes, con tercer tiempo',
  description: 'Traé camiseta clara y oscura.\nCómo llegar: https://example.com/cancha',
  placeName: 'Parque de la Salud',
  lat: -25.2775,
  lng: -57.5793,
  capacity: 14,
};

async function share(t, {community, plan: fields} = {}) {
  const club = await startClub(t, community);
  const plan = await club.publish({...GAME, ...fields});
  const url = `/plans/${plan.id}`;
  const goingCount = async () => (await club.oscar.get(url)).goingCount;
  return {...club, plan, url, goingCount, path: `/p/${plan.shareSlug}`};
}

/** Opens the link with its scripts held back, until `page.letScriptsIn()`. */
async function openSlowly(world, path, options) {
  const page = await world.phone({path: '/health', ...options});
  const released = new Promise(resolve => (page.letScriptsIn = resolve));
  await page.route('**/*.js', route => released.then(() => route.fallback()));
  await page.goto(path, {waitUntil: 'commit'});
  return page;
}

async function registerFrom(world, path, action = 'Join') {
  const page = await world.phone({path});
  await page.button(action).click();
  await enterByCode(page, world);
  await page.field('Name').fill('Noemí Ruiz');
  return page;
}

/** Where each word that is drawn inside `selector` stands. */
const wordsIn = (page, selector) =>
  page.locator(selector).evaluate(async root => {
    await Promise.all([...document.fonts].map(font => font.load()));
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const words = [];
    while (walker.nextNode()) {
      for (const {0: word, index} of walker.currentNode.data.matchAll(/[\p{L}\d]+/gu)) {
        const range = document.createRange();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        const {x, y, width} = range.getBoundingClientRect();
        if (width) words.push(`${word} ${[x, y, width].map(Math.round)}`);
      }
    }
    return words;
  });

test('with scripts blocked, the link shows the plan and none of its people', async t => {
  const {world, path} = await share(t, {plan: {pricePyg: 25_000}});
  const page = await world.phone({path, javaScriptEnabled: false});
  for (const words of [GAME.title, /^Wednesday 16 June, 10:00/, GAME.placeName, /^Traé camiseta/])
    await page.see(words);
  await page.see('Gs. 25.000 per person');
  await page.see('13 seats left');
  assert.equal(await page.locator('footer').innerText(), 'Turn on JavaScript to go on.');
  assert.doesNotMatch(await page.content(), /Óscar/);
});

for (const [language, width, height] of [
  ['en', 390, 844],
  ['es', 320, 568],
]) {
  test(`the app takes over from the server's page with no jump, ${width} wide`, async t => {
    const {world, path} = await share(t);
    const page = await openSlowly(world, path, {language, viewport: {width, height}});
    await page.see(GAME.title);
    const before = await wordsIn(page, '#link');
    page.letScriptsIn();
    await page.locator('#link').waitFor({state: 'detached'});
    await inspect(page, `link-${language}-${width}`);
    assert.deepEqual(await wordsIn(page, '#root'), before);
    assert.equal(await page.getByRole('button').count(), 1);
  });
}

test('a press before the app has loaded counts, and Back returns to the plan', async t => {
  const {world, path} = await share(t);
  const page = await openSlowly(world, path);
  await page.getByRole('link', {name: 'Join'}).click();
  await page.see('Loading…');
  page.letScriptsIn();
  await page.field('Email').waitFor();
  await page.see(GAME.title);
  await page.waitForURL('/app/sign-in-with-code');

  await page.button('Back').click();
  await page.see('13 seats left');
  await page.waitForURL(path);
});

test('the plan stays in sight through a restart, fills in the profile, and can be declined', async t => {
  const {world, path, goingCount} = await share(t);
  const page = await registerFrom(world, `${path}/`);
  await restartAfterStoring(page, 'Noemí');
  await page.see(GAME.title);
  assert.equal(await page.field('Home city').inputValue(), 'Asunción');
  assert.equal(await page.button('Sports').getAttribute('aria-pressed'), 'true');
  await inspect(page, 'link-setup');
  await page.button('Save without joining').click();
  await page.button('Join community and plan').waitFor();
  assert.equal(await goingCount(), 1);
});

test('a price that is set during registration is shown before anyone pays it', async t => {
  const {world, oscar, url, path, goingCount} = await share(t);
  const page = await world.phone({path});
  await page.button('Join').click();
  await oscar.put(url, {pricePyg: 90_000});
  await enterByCode(page, world);
  await page.field('Name').fill('Noemí Ruiz');
  await page.button('Save and join the plan').click();
  await page.see(/^This plan has just changed/);
  await page.see(/Gs\. 90\.000/);
  await inspect(page, 'link-price-changed');
  assert.equal(await goingCount(), 1);
  await page.button('Join community and plan').click();
  await page.see('Going');
});

test('a link alone signs nobody up, signed in or not, whatever is added to it', async t => {
  const {world, path, goingCount} = await share(t);
  await withPassword(world);
  const page = await world.phone({path: `${path}#join`});
  await page.button('Have a password? Sign in').click();
  await signIn(page);
  await page.button('Join community and plan').waitFor();
  for (const added of ['.', '/', '?fbclid=1', '#join']) {
    await page.goto('/health');
    await page.goto(path + added);
    await page.button('Join community and plan').waitFor();
  }
  assert.equal(await goingCount(), 1);
});

test("a full plan's link says that it leads to the waitlist", async t => {
  const {world, bruno, url, path} = await share(t, {plan: {capacity: 2}});
  await bruno.post(`${url}/rsvp`);
  const page = await registerFrom(world, path, 'Join waitlist');
  await page.button('Save and join the waitlist').click();
  await page.see(/1st in line/);
});

test('a plan that was cancelled, or that ends during setup, offers no seat', async t => {
  const {world, oscar, publish, path} = await share(t);
  const cancelled = await publish();
  await oscar.post(`/plans/${cancelled.id}/cancel`);
  const other = await world.phone({path: `/p/${cancelled.shareSlug}`});
  await other.button('Continue').waitFor();
  await other.see('This plan was cancelled');

  const page = await registerFrom(world, path);
  await advance(world, page, 2 * DAY);
  await restartAfterStoring(page, 'Noemí');
  await page.button('Save and continue').click();
  await page.see('Ended');
});

test("an approval community's link tells only its name, and leads to the request", async t => {
  const {world, path} = await share(t, {community: {visibility: 'approval'}});
  const page = await world.phone({path});
  await page.button('Continue').waitFor();
  await page.see('Fútbol Martes');
  await inspect(page, 'link-approval');
  await page.button('Continue').click();
  await enterByCode(page, world);
  await fillProfile(page);
  assert.doesNotMatch(await page.content(), /tercer tiempo|Salud/);
  await page.button('Save and continue').click();
  await page.button('Request to join community').waitFor();
});

test('an unknown link says so, and is then forgotten', async t => {
  const {world} = await share(t);
  const page = await world.phone({path: '/p/x7k2q9'});
  await page.see('Plan not found');
  await inspect(page, 'link-unknown');
  await page.button('Go to the start').click();
  await page.button('Continue with email').click();
  await enterByCode(page, world);
  await page.button('Save and discover').waitFor();
});

test("a plan's own address waits through registration too", async t => {
  const {world, url} = await share(t);
  const page = await world.phone({path: `/app${url}`});
  await page.see('The link that you opened continues once you sign in.');
  await page.button('Continue with email').click();
  await enterByCode(page, world);
  await fillProfile(page);
  await page.button('Save and continue').click();
  await page.see(GAME.title);
});
