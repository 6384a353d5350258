import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {plainImage} from '../../server/testing/images.js';
import {ANA, OTHER_PASSWORD, PASSWORD} from '../../server/testing/registration.js';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';
import {rowsOf, withPassword} from './accounts.js';
import {enterCode} from './steps.js';

async function openProfile(t, makeUser = withPassword, env = {}) {
  const world = await startWorld(t, {env});
  const user = await makeUser(world);
  const page = await world.phone({user, path: '/app/profile'});
  return {world, user, page};
}

const codeOnly = world => world.signUp('Ana', {email: ANA});

async function addPhoto(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.button('Add a photo').click(),
  ]);
  await chooser.setFiles({name: 'me.png', mimeType: 'image/png', buffer});
}

test('a photo is uploaded and removed, and one that fails blocks nothing', async t => {
  const {user, page} = await openProfile(t);
  await page.button('Edit profile').click();
  await addPhoto(page, await plainImage(300, 300).png().toBuffer());
  await page.button('Change photo').waitFor();
  await page.field('Home city').fill('encarnacion');
  await page.button('Save').click();
  await page.see('Encarnación · Sports');
  const saved = await user.get('/me');
  assert.match(saved.photoUrl, /^\/uploads\//);
  assert.equal(Math.round(saved.homeLat), -27);
  await inspect(page, 'profile');

  await page.button('Edit profile').click();
  await page.button('Change photo').click();
  await page.button('Remove photo').click();
  await addPhoto(page, Buffer.from('not a picture'));
  await page.see('Choose a JPEG, PNG or WebP image.');
  await page.button('Save').click();
  await eventually(async () => (await user.get('/me')).photoUrl === null);
});

test('someone abroad types their city and marks it on the map', async t => {
  const {user, page} = await openProfile(t);
  await page.button('Edit profile').click();
  await page.field('Home city').fill('Buenos Aires');
  await page.button('Somewhere else? Mark it on the map').click();
  await page.locator('.leaflet-container').click({position: {x: 120, y: 200}});
  await inspect(page, 'home-city-on-map');
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.button('Marked on the map. Move it').waitFor();
  await page.button('Save').click();
  await page.see('Buenos Aires · Sports');
  assert.notEqual((await user.get('/me')).homeLat, null);
});

test('the language changes the app and the emails, and a moderator has the queue', async t => {
  const {user, page} = await openProfile(t, codeOnly, {MODERATOR_EMAILS: ANA});
  await page.button('Moderation queue').waitFor();
  await page.button('Language English').click();
  await page.button('Español').click();
  await eventually(async () => (await user.get('/me')).language === 'es');
  await page.button('Créditos').click();
  await page.getByText(/CC BY 4.0/).waitFor();
  await inspect(page, 'credits-es');
});

test('a password is set with a code, then changed with itself', async t => {
  const {world, page} = await openProfile(t, codeOnly);
  await page.button('Set a password').click();
  await page.button('Email me a code').click();
  await enterCode(page, world);
  await page.field('New password').fill(PASSWORD);
  await page.button('Save password').click();

  await page.button('Change password').click();
  await page.field('Current password').fill('not my password');
  await page.field('New password').fill(OTHER_PASSWORD);
  await page.button('Save password').click();
  await page.see("That isn't your current password.");
  await inspect(page, 'change-password');
  await page.field('Current password').fill(PASSWORD);
  await page.button('Save password').click();
  await page.button('Edit profile').waitFor();
  await world.visitor.post('/auth/signin', {email: ANA, password: OTHER_PASSWORD});
});

test('a password saved after going back closes no other screen', async t => {
  const {world, page} = await openProfile(t);
  await page.button('Change password').click();
  await page.field('Current password').fill(PASSWORD);
  await page.field('New password').fill(OTHER_PASSWORD);
  const held = new Promise(resolve => page.route(`${world.url}/me/password`, resolve));
  await page.button('Save password').click();
  const saving = await held;
  await page.button('Back').click();
  await page.button('Devices').click();
  await page.see('This device');

  await saving.continue();
  await page.getByText(/Password saved/).waitFor();
  await page.button('Back').click();
  await page.button('Edit profile').waitFor();
});

test('another device is signed out from the list', async t => {
  const {world, page} = await openProfile(t);
  const {refreshToken} = await world.visitor.post(
    '/auth/signin',
    {email: ANA, password: PASSWORD},
    {headers: {'x-device': 'iPhone'}},
  );
  await page.button('Devices').click();
  await page.see('This device');
  await inspect(page, 'devices');
  await page.button('Sign out: iPhone').click();
  await page.gone('iPhone');
  await world.visitor.refused('unauthenticated', 'POST', '/auth/refresh', {refreshToken});
});

const PROOFS = {
  async password(page) {
    await page.field('Current password').fill(PASSWORD);
    await page.keyboard.press('Enter');
  },
  async code(page, world) {
    await page.button('Use an email code instead').click();
    await enterCode(page, world);
  },
};

for (const [name, prove] of Object.entries(PROOFS)) {
  test(`an account is deleted with its ${name}`, async t => {
    const {world, page} = await openProfile(t);
    await page.button('Delete account').click();
    await prove(page, world);
    await page.getByText(/Your chat messages stay/).waitFor();
    await inspect(page, `delete-with-${name}`);
    await dialogButton(page, 'Delete for good').click();
    await page.see('Create account');
    assert.deepEqual(await rowsOf(world, 'users'), []);
  });
}
