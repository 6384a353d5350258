import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '#core/time';
import {eventually} from '../../server/testing/eventually.js';
import {ANA, OTHER_PASSWORD, PASSWORD} from '../../server/testing/registration.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';
import {rowsOf, withPassword} from './accounts.js';
import {advance, enterByCode, enterCode, signIn, signOut, storedText} from './steps.js';

const BETO = 'beto@example.com';

test('a wrong password keeps the form, and a code gets the owner in', async t => {
  const world = await startWorld(t);
  await withPassword(world);
  const page = await world.phone({path: '/app/sign-in'});
  await signIn(page, ANA, OTHER_PASSWORD);
  await page.see('Wrong email or password.');
  assert.equal(await page.field('Password').inputValue(), OTHER_PASSWORD);
  await inspect(page, 'sign-in');

  await page.button('Email me a code').click();
  await enterCode(page, world);
  await page.tab('Map').waitFor();
});

test('a locked password counts its wait down on screen, beside the way in by code', async t => {
  const world = await startWorld(t);
  await withPassword(world);
  const page = await world.phone({path: '/app/sign-in', viewport: {width: 320, height: 568}});
  for (let failures = 0; failures < 10; failures++) {
    await advance(world, page, 15 * MINUTE);
    await world.visitor.call('POST', '/auth/signin', {email: ANA, password: OTHER_PASSWORD});
  }
  await signIn(page);
  await page.see(/Try again in 1[45] min/);
  await inspect(page, 'sign-in-locked-320');
  await page.clock.fastForward(5 * MINUTE);
  await page.see(/Try again in [89] min/);

  await page.button('Email me a code').click();
  await page.gone(/Try again in/);
  await enterCode(page, world);
  await page.tab('Map').waitFor();
});

test('a reset for an address with no account says that it is creating one', async t => {
  const world = await startWorld(t);
  const page = await world.phone({path: '/app/forgot-password'});
  await enterByCode(page, world);
  await page.field('New password').fill(PASSWORD);
  await page.button('Save password').click();
  await page.see(`${ANA} had no account, so we're creating one.`);
  await inspect(page, 'setup-unexpected');
});

test('a reset takes a code and a new password, and returns other devices to Sign in', async t => {
  const world = await startWorld(t);
  const other = await world.phone({user: await withPassword(world)});
  await other.tab('Map').waitFor();

  const page = await world.phone({path: '/app/sign-in'});
  await page.field('Email').fill(ANA);
  await page.button('Forgot your password?').click();
  await page.see('Reset your password');
  await page.button('Email me a code').click();
  await enterCode(page, world);
  await page.field('New password').fill(OTHER_PASSWORD);
  await page.see('We sent a 6-digit code to');
  await inspect(page, 'reset-password');
  world.clock.advance(11 * MINUTE);
  await page.button('Save password').click();
  await page.button('Get a new code').click();
  await enterCode(page, world);
  assert.equal(await page.field('New password').inputValue(), OTHER_PASSWORD);
  await page.button('Save password').click();
  await page.tab('Map').waitFor();

  assert.equal(await other.field('Email').inputValue(), ANA);
  await signIn(other, ANA, OTHER_PASSWORD);
  await other.tab('Map').waitFor();
});

test("a browser's other tab follows a sign-out, and then the next account", async t => {
  const world = await startWorld(t);
  await withPassword(world, 'Beto', BETO);
  const page = await world.phone({user: await withPassword(world), path: '/app/profile'});
  const other = await page.context().newPage();
  await other.goto('/app/profile');
  await other.getByText(ANA).waitFor();

  await signOut(page);
  await other.getByRole('button', {name: 'Create account'}).waitFor();
  await page.button('Sign in').click();
  await signIn(page, BETO);
  await other.getByRole('tab', {name: 'Profile'}).click();
  await other.getByText(BETO).waitFor();
});

test("a stored account never goes on with another account's cookie", async t => {
  const world = await startWorld(t);
  await withPassword(world, 'Beto', BETO);
  const page = await world.phone({user: await withPassword(world), path: '/health'});
  await page.request.post('/auth/signin', {
    data: {email: BETO, password: PASSWORD},
    headers: {'X-Session': 'cookie', Origin: world.url},
  });
  await page.goto('/');
  assert.equal(await page.field('Email').inputValue(), ANA);
});

async function signedOutOffline(t) {
  const world = await startWorld(t);
  const page = await world.phone({user: await withPassword(world)});
  await page.tab('Profile').waitFor();
  const sessions = async () => (await rowsOf(world, 'sessions')).length;
  const before = await sessions();
  await page.cutOff();
  await signOut(page);
  await eventually(async () => !(await storedText(page)).includes(ANA));
  assert.equal(await sessions(), before);
  return {page, hasEnded: async () => (await sessions()) < before};
}

test('a sign-out made offline holds across a restart, and reaches the server later', async t => {
  const {page, hasEnded} = await signedOutOffline(t);
  await page.reconnect();
  await page.reload();
  await page.see('Create account');
  await eventually(hasEnded);
});

test('a sign-out that is still under way does not end the next sign-in', async t => {
  const {page} = await signedOutOffline(t);
  await page.reconnect();
  const held = new Promise(resolve => page.route('**/auth/signout', resolve, {times: 1}));
  await page.goto('/app/sign-in');
  const route = await held;
  await signIn(page);
  await page.locator('[aria-busy=true]').waitFor();
  await route.continue();
  await page.tab('Profile').waitFor();

  await eventually(async () => (await storedText(page)).includes('hasProfile'));
  await page.goto('/app/profile/devices');
  await page.see('This device');
});
