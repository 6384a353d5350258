import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {DAY} from '#core/time';
import {purgeUnusedUploads} from '../../server/src/uploads/lifetime.js';
import {eventually} from '../../server/testing/eventually.js';
import {plainImage} from '../../server/testing/images.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';
import {rowsOf} from './accounts.js';
import {addPhoto, advance, enterByCode, fillProfile, restartAfterStoring} from './steps.js';

async function openSetup(t) {
  const world = await startWorld(t);
  const viewport = {width: 320, height: 568};
  const page = await world.phone({path: '/app/sign-in-with-code', viewport});
  await enterByCode(page, world);
  return {world, page, account: async () => (await rowsOf(world, 'users'))[0]};
}

async function save(page) {
  await page.button('Save and discover').click();
  await page.getByRole('searchbox').waitFor();
}

async function seeOnScreen(page, words) {
  await eventually(async () => {
    const {y, height} = await page.text(words).boundingBox();
    return y > 92 && y + height <= page.viewportSize().height;
  });
}

test('a refused setup shows its first error, asks about an unclear city, and stores the acceptance', async t => {
  const {page, account} = await openSetup(t);
  await page.button('Sports').click();
  await page.field('Home city').fill('San');
  await page.button('Save and discover').click();
  await seeOnScreen(page, 'Fill this in.');
  await page.field('Name').fill('🇵🇾 Ana');
  await page.see('A');
  await page.button('Save and discover').click();
  await seeOnScreen(page, /^Several cities fit that/);
  await inspect(page, 'setup-unclear-city-320');

  await page.field('Home city').fill('CDE');
  await page.see(/^By going on, you accept the terms/);
  await inspect(page, 'setup-city-320');
  assert.equal((await account()).termsAcceptedAt, null);
  await save(page);
  const {homeCity, homeLng, termsAcceptedAt} = await account();
  assert.deepEqual([homeCity, Math.round(homeLng)], ['Ciudad del Este', -55]);
  assert.ok(termsAcceptedAt);
});

test("a camera's 64-megapixel photo is saved upright, though setup is finished days later", async t => {
  const {world, page, account} = await openSetup(t);
  const sideways = plainImage(6936, 9248).withMetadata({orientation: 6});
  await addPhoto(page, await sideways.jpeg().toBuffer());
  await fillProfile(page);
  await eventually(async () => (await account()).photoUrl);
  await advance(world, page, 2 * DAY);
  await purgeUnusedUploads(world.ctx);
  await restartAfterStoring(page, 'Luque');
  await save(page);

  const photo = await fetch(world.url + (await account()).photoUrl);
  const {width, height} = await sharp(await photo.arrayBuffer()).metadata();
  assert.deepEqual([width, height], [1600, 1200]);
});

test('a photo that the server has purged does not block Save', async t => {
  const {world, page, account} = await openSetup(t);
  await fillProfile(page);
  await page.route('**/me', route => route.abort(), {times: 1});
  await addPhoto(page, await plainImage(300, 300).jpeg().toBuffer());
  await page.see("You're offline");
  await advance(world, page, 2 * DAY);
  await purgeUnusedUploads(world.ctx);
  await restartAfterStoring(page, '/uploads/');
  await page.button('Save and discover').click();
  await page.see(/^Your photo couldn't be kept/);
  await page.getByRole('searchbox').waitFor();
  assert.equal((await account()).photoUrl, null);
});
