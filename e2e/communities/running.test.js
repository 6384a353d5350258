import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity, makePlan, makeUsers} from '../../server/testing/fixtures.js';
import {plainImage} from '../../server/testing/images.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';

async function start(t, fields) {
  const world = await startWorld(t);
  const [ana, beto, celia] = await makeUsers(world, 'Ana', 'Beto', 'Celia');
  const club = await makeCommunity(ana, [beto], {name: 'Cerros', ...fields});
  const url = `/communities/${club.id}`;
  const open = user => world.phone({user, path: `/app${url}`});
  return {world, ana, beto, celia, club, url, open};
}

test('an admin edits the rules and cover, and reaches the plans, the form and the queue', async t => {
  const {ana, club, url, open} = await start(t);
  const plan = await makePlan(ana, club);
  const page = await open(ana);
  await page.button('Edit').click();
  await page.field('Rules').fill('Llevá agua.');
  const choosing = page.waitForEvent('filechooser');
  await page.button('Add a cover').click();
  const buffer = await plainImage(40, 30).png().toBuffer();
  await (await choosing).setFiles({name: 'cover.png', mimeType: 'image/png', buffer});
  await page.button('Remove cover').waitFor();
  await inspect(page, 'community-form-en');
  await page.button('Save').click();

  await page.button('Moderation queue').click();
  await page.see('No open reports');
  const saved = await ana.get(url);
  assert.equal(saved.rules, 'Llevá agua.');
  assert.match(saved.coverUrl, /^\/uploads\//);

  await page.button('Back').click();
  await page.button('Create plan').click();
  await page.field('Title').waitFor();
  await page.button('Back').click();
  await page.text('Upcoming plans').click();
  await page.text(plan.title).click();
  await page.button('Open chat').waitFor();
});

test('an admin declines a request and lifts a ban', async t => {
  const {ana, beto, celia, url, open} = await start(t, {visibility: 'approval'});
  await celia.post(`${url}/membership`);
  await ana.put(`${url}/members/${beto.id}`, {status: 'banned'});
  const page = await open(ana);
  await page.text(/^Members/).click();
  await page.text(/^Requests/).click();
  await page.button('Decline: Celia').click();
  await page.see('No requests waiting');
  await page.text('Banned').click();
  await page.button('Unban: Beto').click();
  await page.see('Nobody is banned');
  for (const user of [beto, celia]) assert.equal((await user.get(url)).myMembership, null);
});

test('an admin reports a post and removes it', async t => {
  const {ana, beto, url, open} = await start(t);
  await beto.post(`${url}/posts`, {text: 'Vendo championes'});
  const page = await open(ana);
  await page.button('Options for the post by Beto').click();
  await page.button('Report').click();
  await page.text('Spam').click();
  await page.button('Submit report').click();
  await page.see('Report sent. Thank you.');

  await page.button('Options for the post by Beto').click();
  await page.button('Remove').click();
  await page.see('Remove this post?');
  await page
    .getByRole('dialog', {name: 'Remove this post?'})
    .getByText('Remove', {exact: true})
    .click();
  await page.see('Removed by moderator');
  assert.equal(await page.text('Vendo championes').count(), 0);
});

test('the calendar labels a waitlisted plan and strikes a cancelled one through', async t => {
  const {world, ana, beto, celia, club, url} = await start(t);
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
});
