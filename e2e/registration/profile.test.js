import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CITIES} from '#core/cities';
import {eventually} from '../../server/testing/eventually.js';
import {plainImage} from '../../server/testing/images.js';
import {ANA, OTHER_PASSWORD, PASSWORD} from '../../server/testing/registration.js';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {codeOnly, openProfile, rowsOf, withPassword} from './accounts.js';
import {addPhoto, enterCode, signIn, signOut} from './steps.js';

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

test('going back while a photo uploads asks first, and waiting keeps it', async t => {
  const {user, page} = await openProfile(t);
  await page.button('Edit profile').click();
  const held = new Promise(resolve => page.route('**/uploads', resolve));
  await addPhoto(page, await plainImage(300, 300).png().toBuffer());
  const upload = await held;
  for (const goBack of [() => page.button('Back').click(), () => page.goBack()]) {
    await goBack();
    await page.see('Leave while the photo uploads?');
    await dialogButton(page, 'Wait').click();
  }
  await upload.continue();
  await page.button('Save').click();
  await page.see('Profile saved');
  assert.match((await user.get('/me')).photoUrl, /^\/uploads\//);
});

test('a city is understood as people write it, with no suggestion picked', async t => {
  const {user, page} = await openProfile(t);
  for (const [typed, name] of [
    ['Ciudad del Este, Paraguay', 'Ciudad del Este'],
    ['San Lorenzo, Central', 'San Lorenzo'],
    ['Encar', 'Encarnación'],
    ['Fdo de la Mora', 'Fernando de la Mora'],
    ['Cnel. Oviedo', 'Coronel Oviedo'],
  ]) {
    await page.button('Edit profile').click();
    await page.field('Home city').fill(typed);
    await page.button('Save').click();
    await page.see(`${name} · Sports`);
    assert.equal((await user.get('/me')).homeLat, CITIES.find(city => city.name === name).lat);
  }
});

test('an edit changes only its own field, whatever another device saved meanwhile', async t => {
  const {user, page} = await openProfile(t);
  await page.button('Edit profile').click();
  await page.button('Music').click();
  await user.patch('/me', {displayName: 'Anita', homeCity: 'Luque'});
  await page.button('Save').click();
  await page.see('Luque · Sports, Music');
  assert.equal((await user.get('/me')).displayName, 'Anita');
});

test("a chosen language follows its person to another device, and is nobody else's", async t => {
  const {world, user, page} = await openProfile(t);
  const beto = await withPassword(world, 'Beto', 'beto@example.com');
  await beto.patch('/me', {language: 'es'});
  await page.button('Language English').click();
  await dialogButton(page, 'English').click();
  await eventually(async () => (await user.get('/me')).hasChosenLanguage);
  await signOut(page);
  await page.button('Sign in').click();
  await signIn(page, beto.email);
  await page.tab('Perfil').waitFor();

  const second = await world.phone({user, language: 'es'});
  await second.tab('Profile').waitFor();
  assert.deepEqual(
    [(await user.get('/me')).language, (await beto.get('/me')).language],
    ['en', 'es'],
  );
});

test('someone abroad types their city and marks it on the map', async t => {
  const {user, page} = await openProfile(t);
  await page.button('Edit profile').click();
  await page.field('Home city').fill('Buenos Aires');
  await page.button('Somewhere else? Mark it on the map').click();
  await page.locator('.leaflet-container').click({position: {x: 120, y: 200}});
  await inspect(page, 'home-city-on-map');
  await page.button('Use this spot').click();
  await page.button('Marked on the map. Move it').waitFor();
  await page.button('Save').click();
  await page.see('Buenos Aires · Sports');
  assert.notEqual((await user.get('/me')).homeLat, null);

  // The point is saved with the name that it was marked for, not under another device's.
  await page.button('Edit profile').click();
  await page.button('Marked on the map. Move it').click();
  await user.patch('/me', {homeCity: 'Luque'});
  await page.locator('.leaflet-container').click({position: {x: 60, y: 100}});
  await page.button('Use this spot').click();
  await page.button('Save').click();
  await page.button('Edit profile').waitFor();
  assert.equal((await user.get('/me')).homeCity, 'Buenos Aires');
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
