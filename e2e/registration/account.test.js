import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '#core/time';
import {ANA, PASSWORD} from '../../server/testing/registration.js';
import {startClub} from '../plans/support.js';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';
import {codeOnly, openProfile, rowsOf, withPassword} from './accounts.js';
import {advance, enterByCode, enterCode, restartAfterStoring, signIn} from './steps.js';

const NEW = 'ana.nueva@example.com';

const link = (page, name) => page.getByRole('link', {name, exact: true});

async function askToMove(page, email) {
  await page.field('New email').fill(email);
  await page.field('Current password').fill(PASSWORD);
  await page.button('Continue').click();
}

test('the address is changed by password, across a restart, and other devices are signed out', async t => {
  const {world, user, page} = await openProfile(t);
  const other = await world.phone({user});
  await page.button('Change email').click();
  await askToMove(page, ANA.toUpperCase());
  await page.see('This is already your address.');
  await inspect(page, 'change-email');
  await askToMove(page, NEW);
  await restartAfterStoring(page, 'attemptId');
  await page.tab('Profile').click();
  await page.button('Change email').click();
  await enterCode(page, world, NEW);
  await page.see(`Your address is now ${NEW}.`);

  await other.field('Password').waitFor();
  assert.match((await world.mailbox.next(ANA)).subject, /address|email/i);
  await world.visitor.post('/auth/signin', {email: NEW, password: PASSWORD});
  await page.button('Change email').click();
  assert.equal(await page.field('New email').inputValue(), '');
});

test('the address is changed by a code to the old one, and then a code to the new', async t => {
  const {world, page} = await openProfile(t, codeOnly);
  await page.button('Change email').click();
  await page.field('New email').fill(NEW);
  await page.button('Email me a code').click();
  await page.see('We sent a 6-digit code to');
  await inspect(page, 'change-email-by-code');
  await enterCode(page, world);
  await page.see(NEW);
  await enterCode(page, world, NEW);
  await page.see(`Your address is now ${NEW}.`);
  assert.equal((await rowsOf(world, 'users'))[0].email, NEW);
});

test('a taken address is refused only after its code, and an expired code keeps the address', async t => {
  const {world, page} = await openProfile(t);
  await world.signUp('Beto', {email: NEW});
  await page.button('Change email').click();
  await askToMove(page, NEW);
  await enterCode(page, world, NEW);
  await page.see('That address already has an account.');
  await advance(world, page, 11 * MINUTE);
  await page.button('Get a new code').click();
  assert.equal(await page.field('New email').inputValue(), NEW);
});

async function startDeletingSignedOut(world) {
  const page = await world.phone({path: '/delete-account'});
  await link(page, 'Continue to delete my account').click();
  await page.see('Sign in to the account that you want to delete.');
  return page;
}

async function confirmDeletion(page, world) {
  await dialogButton(page, 'Delete for good').click();
  await page.see('Your account was deleted');
  await page.button('Continue with email').waitFor();
  assert.equal(await page.text(/want to delete/).count(), 0);
  assert.deepEqual(await rowsOf(world, 'users'), []);
}

test('an account is deleted starting signed out from the public page', async t => {
  const world = await startWorld(t);
  await withPassword(world);
  const page = await startDeletingSignedOut(world);
  await page.button('Sign in').click();
  await signIn(page);
  await page.see(`You're signed in as ${ANA}.`);
  await page.field('Current password').fill(PASSWORD);
  await page.button('Delete account').click();
  await confirmDeletion(page, world);
});

test('so is one whose profile was never set up', async t => {
  const world = await startWorld(t);
  const page = await startDeletingSignedOut(world);
  await page.button('Continue with email').click();
  await enterByCode(page, world);
  await page.see(/which has no profile/);
  await inspect(page, 'delete-without-profile');
  await page.button('Email me a code').click();
  await enterCode(page, world);
  await confirmDeletion(page, world);
});

test("Welcome and Profile open the public pages, in the app's language", async t => {
  const world = await startWorld(t);
  async function opens(page, control, path) {
    const [opened] = await Promise.all([page.context().waitForEvent('page'), control.click()]);
    await opened.waitForURL(`/${path}?lang=es`);
    await opened.getByRole('heading', {level: 1}).waitFor();
    await opened.close();
  }

  const guest = await world.phone({language: 'es'});
  const member = await world.phone({
    language: 'es',
    user: await codeOnly(world),
    path: '/app/profile',
  });
  const names = {terms: 'Términos', privacy: 'Privacidad', safety: 'Seguridad'};
  for (const [path, name] of Object.entries(names)) {
    await opens(guest, link(guest, name), path);
    await member.button('Términos, privacidad y seguridad').click();
    await opens(member, dialogButton(member, name), path);
  }
  await opens(guest, guest.getByRole('link').last(), 'delete-account');
});

test("one click in an email turns the optional emails off, and Profile's switch back on", async t => {
  const {world, ana, publish} = await startClub(t);
  const page = await world.phone({user: ana, path: '/app/profile'});
  const toggle = checked => page.getByRole('switch', {name: /not essential/, checked});
  await toggle(true).waitFor();
  await publish({}, [ana]);
  world.clock.advance(MINUTE);
  const {text} = await world.mailbox.next(ana.email);

  const mailApp = await world.phone({path: /\/unsubscribe\/[\w.-]+/.exec(text)[0]});
  await mailApp.see('Those emails are off');
  await inspect(mailApp, 'unsubscribed');
  await toggle(false).click();
  await toggle(true).waitFor();
  assert.equal((await ana.get('/me')).planEmails, true);
});
