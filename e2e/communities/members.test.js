import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makePlan} from '../../server/testing/fixtures.js';
import {report} from '../../server/testing/safety.js';
import {stored} from '../plans/support.js';
import {inspect} from '../support/inspect.js';
import {holdWrites} from '../support/mishaps.js';
import {startClub} from './scene.js';

test('someone asks to join, withdraws, asks again, is approved, and is then banned', async t => {
  const {ana, celia, url, open} = await startClub(t, {visibility: 'approval'});
  const guest = await open(celia);
  await guest.button('Request to join community').click();
  await guest.button('Withdraw request').click();
  await guest.button('Withdraw').click();
  await guest.gone('Pending');
  assert.equal((await ana.get(url)).pendingCount, 0);

  const admin = await open(ana, {path: '/app/communities'});
  await admin.see('Admin');
  await admin.tab('Calendar').click();
  await guest.button('Request to join community').click();
  await guest.see('Pending');
  await inspect(guest, 'community-pending-en');
  await admin.tab('Communities').click();
  await admin.see('1 request');

  await admin.text('Cerros').click();
  await admin.text('Members · 1 request').click();
  await admin.button('Approve: Celia').click();
  await guest.see('No posts yet');
  await admin.tab('Members').click();
  await admin.button('Options for Celia').click();
  await admin.button('Ban').click();
  await admin.see('Ban Celia?');
  await admin.button('Ban').click();
  await guest.see("You've been banned from this community.");
});

test("an approval that crosses another admin's ban does not lift it", async t => {
  const {ana, celia, url, open} = await startClub(t, {visibility: 'approval'});
  await celia.post(`${url}/membership`);
  const page = await open(ana, {path: `/app${url}/members`});
  await page.see('Celia');
  const nextWrite = await holdWrites(page);
  await page.button('Approve: Celia').click();
  await ana.put(`${url}/members/${celia.id}`, {status: 'banned'});

  await (await nextWrite()).continue();
  await page.getByRole('alert').waitFor();
  await page.gone('Celia');
  await page.tab('Banned').click();
  await page.see('Celia');
  assert.equal((await celia.get(url)).myMembership.status, 'banned');
});

test('an admin is told of a request and a report, and their counts and lists follow live', async t => {
  const {world, ana, beto, celia, url, open} = await startClub(t, {visibility: 'approval'});
  const page = await open(ana, {path: '/app/communities'});
  await stored(page, '"cursor":1');
  await Promise.all([page.see('Cerros: Someone asked to join.'), celia.post(`${url}/membership`)]);
  await page.see('1 request');
  await ana.put(`${url}/members/${celia.id}`, {status: 'active'});
  await page.gone('1 request');

  const post = await beto.post(`${url}/posts`, {text: 'Vendo seguidores'});
  await Promise.all([
    page.see("Cerros: There's a new report to review."),
    report(celia, 'post', post),
  ]);
  await page.see('1 report');
  await page.text('Cerros').click();
  await page.see('Moderation queue · 1');
  await page.button('Members').click();
  await page.tab('Requests').click();
  await page.see('No requests waiting');
  await (await world.signUp('Diego')).post(`${url}/membership`);
  await page.see('Diego');
});

test('a member is found by search, and banned with his posts after the dialog counts what follows', async t => {
  const {world, ana, beto, club, url, open} = await startClub(t);
  const jose = await world.signUp('José Núñez');
  await jose.post(`${url}/membership`);
  await jose.post(`${url}/posts`, {text: 'Vendo seguidores'});
  await makePlan(jose, club, {}, [ana, beto]);
  const page = await open(ana);
  await page.see('Vendo seguidores');
  await page.button('Members').click();
  await page.see('Beto');
  await page.field('Search members').fill('nunez');
  await page.gone('Beto');

  await page.button('Options for José Núñez').click();
  await page.button('Ban').click();
  await page.see('1 plan will be cancelled. 2 other people had signed up.');
  await page.getByRole('checkbox', {name: 'Also remove their posts and messages'}).click();
  await page.button('Ban').click();
  await page.see('Nobody here has that name');
  await page.button('Back').click();
  await page.see('Removed by moderator');
});

test('an admin declines a request and lifts a ban, in Spanish at 320 wide', async t => {
  const {ana, beto, celia, url, open} = await startClub(t, {visibility: 'approval'});
  await celia.post(`${url}/membership`);
  await ana.put(`${url}/members/${beto.id}`, {status: 'banned'});
  const page = await open(ana, {path: `/app${url}/members`, language: 'es', width: 320});
  await page.see('Celia');
  await inspect(page, 'members-es');
  await page.button('Rechazar: Celia').click();
  await page.see('No hay solicitudes pendientes');
  await page.tab('Expulsados').click();
  await page.button('Levantar expulsión: Beto').click();
  await page.see('No se expulsó a nadie');
  for (const user of [beto, celia]) assert.equal((await user.get(url)).myMembership, null);
});

test('an owner promotes and demotes a member, hands over, and only then leaves', async t => {
  const {ana, beto, url, open} = await startClub(t);
  const [page, member] = [await open(ana), await open(beto)];
  async function choose(option) {
    await page.button('Options for Beto').click();
    await page.button(option).click();
  }

  await page.button('Leave').click();
  await page.button('Choose a member').click();
  await choose('Make moderator');
  await page.see('Moderator');
  await inspect(page, 'members-en');
  await member.button('Moderation queue').click();
  await member.see('No open reports');
  await choose('Remove as moderator');
  await page.gone('Moderator');
  await member.gone('No open reports');

  await choose('Hand over community');
  await page.see('Hand the community over to Beto?');
  await page.button('Hand over community').click();
  await page.button('Options for Beto').waitFor({state: 'detached'});
  await page.button('Back').click();
  await page.see('Moderator');
  await page.button('Leave').click();
  await page.button('Leave community').click();
  await page.button('Join community').waitFor();
  assert.equal((await beto.get(url)).ownerId, beto.id);
});
