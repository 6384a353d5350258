import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import {enterChat} from '../../server/testing/chat.js';
import {makeCommunity, makePlan, makeUsers} from '../../server/testing/fixtures.js';
import {runCommand, scratchFolder, startProcess} from '../../server/testing/process.js';
import {topToBottom} from '../chat/scene.js';
import {seePins} from '../map/mapPage.js';
import {SPOTS} from '../map/scene.js';
import {stored} from '../plans/support.js';
import {openPhone} from '../support/phone.js';
import {launchBrowser} from '../support/world.js';

test('after a backup is restored, an open app drops what was lost and misses nothing new', async t => {
  const env = {DATA_DIR: scratchFolder(t), SECRET: 'a secret that only the tests ever use'};
  const restoredFolder = scratchFolder(t);
  const server = await startProcess(t, {env});
  const [oscar, ana, beto] = await makeUsers(server, 'Óscar', 'Ana', 'Beto');
  await ana.patch('/me', {homeCity: 'Asunción'});
  const community = await makeCommunity(oscar, [ana, beto]);
  const plan = await makePlan(oscar, community, SPOTS.salud, [ana]);
  const url = `/plans/${plan.id}`;
  const before = await enterChat(beto, plan);
  await before.say('m kept');
  const phone = {user: ana, path: `/app${url}/chat`};
  const page = await openPhone(t, await launchBrowser(), {...server, clock: Date}, phone);
  await page.see('m kept');

  const backup = join(restoredFolder, 'local-plans.sqlite');
  assert.match(await runCommand(['backup', backup], env), /^0: Saved/);
  for (const text of ['m lost', 'm lost too']) await before.say(text);
  for (const pricePyg of [1000, 2000, 3000]) await oscar.put(url, {title: 'Lost', pricePyg});
  await makePlan(oscar, community, {...SPOTS.olimpia, title: 'Vóley'});
  await page.see('m lost too');
  await stored(page, 'Vóley');
  await stored(page, '"cursor":3');

  await server.stop();
  await startProcess(t, {env: {...env, DATA_DIR: restoredFolder, PORT: new URL(server.url).port}});
  await page.getByRole('heading', {name: 'Fútbol 5'}).waitFor();
  await page.gone('m lost');
  await (await enterChat(beto, plan)).say('m new');
  await page.see('m new');
  assert.deepEqual(await topToBottom(page, /^m /), ['m kept', 'm new']);

  await page.button('Back').click();
  await seePins(page, ['Fútbol 5']);
  await oscar.post(`${url}/cancel`);
  await page.see('Fútbol 5: This plan was cancelled.');
  await page.button('Notices, 1 new').waitFor();
  await seePins(page, []);
});
