import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE, SECOND} from '#core/time';
import {ANA, mistyped, OTHER_PASSWORD, PASSWORD} from '../../server/testing/registration.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';
import {codeOnly, rowsOf, withPassword} from './accounts.js';
import {
  advance,
  codeField,
  enterCode,
  fillProfile,
  restartAfterStoring,
  startSignUp,
  storedText,
} from './steps.js';

test('check 1: a newcomer signs up, picks one interest, and lands on Discover', async t => {
  const world = await startWorld(t);
  const page = await world.phone();
  await page.see('Create account');
  await inspect(page, 'welcome');

  await page.button('Create account').click();
  await page.field('Email').fill('ana@gmial.com');
  await page.field('Password').fill('contraseña1');
  await page.see('This password is too common. Try a short phrase.');
  await page.field('Password').fill(PASSWORD);
  await page.button('Show password').click();
  assert.notEqual(await page.field('Password').getAttribute('type'), 'password');
  await inspect(page, 'sign-up');
  await page.button('Did you mean ana@gmail.com?').click();
  await page.button('Continue').click();

  await page.see('Expires in 10 min. You can paste it.');
  await inspect(page, 'code');
  await enterCode(page, world, 'ana@gmail.com');

  await page.button('Save and discover').click();
  await page.see('Choose at least one interest.');
  await fillProfile(page);
  await inspect(page, 'profile-setup');
  await page.button('Save and discover').click();

  assert.equal(await page.getByRole('searchbox').inputValue(), '');
  await page.waitForURL('**/app/discover');
  const [{email, interests, homeCity}] = await rowsOf(world, 'users');
  assert.deepEqual([email, interests, homeCity], ['ana@gmail.com', '["sports"]', 'Luque']);
});

test('a restart returns to the code screen and to setup, and no password is stored', async t => {
  const world = await startWorld(t);
  const page = await world.phone();
  await startSignUp(page);
  await restartAfterStoring(page, 'Code');
  await page.see(ANA);
  assert.doesNotMatch(await storedText(page), /yuyos/);
  assert.equal(page.url(), `${world.url}/app/code`);

  await enterCode(page, world);
  await fillProfile(page);
  await restartAfterStoring(page, 'Luque');
  assert.equal(await page.field('Name').inputValue(), 'Ana Benítez');
  await page.button('Save and discover').click();
  await page.getByRole('searchbox').waitFor();
  assert.doesNotMatch(await storedText(page), /Token/);
  await world.visitor.post('/auth/signin', {email: ANA, password: PASSWORD});
});

test('going back and on again keeps the code, however the address is pasted', async t => {
  const world = await startWorld(t);
  const page = await world.phone();
  await startSignUp(page, `${ANA}\u200b`);
  const code = await world.mailbox.nextCode(ANA);
  for (const pasted of [`Ana <${ANA}>`, `mailto:${ANA}`, ` ${ANA}.`, ANA, ANA, ANA]) {
    await page.button('Back').click();
    await page.field('Email').fill(pasted);
    await page.field('Password').fill(OTHER_PASSWORD);
    await page.button('Continue').click();
    await page.see(ANA);
  }
  await codeField(page).fill(`\u200e${code} is your Local Plans code`);
  await page.see('Your profile');
  assert.equal(world.mailbox.received(ANA).length, 1);
  await world.visitor.post('/auth/signin', {email: ANA, password: OTHER_PASSWORD});
});

test('nothing says that a code was sent until the mail server has taken it', async t => {
  const world = await startWorld(t);
  const page = await world.phone();
  await world.mailbox.stop();
  await startSignUp(page);
  await page.see(/^The email couldn't be sent yet/);
  await advance(world, page, MINUTE);
  await page.button('Resend the code').click();
  await page.see(/^Resend in/);
  await page.see(/^The email couldn't be sent yet/);
  await inspect(page, 'code-not-sent');
  assert.equal(await page.text(/^(We sent|Code sent)/).count(), 0);

  await world.mailbox.resume();
  await advance(world, page, 3 * MINUTE);
  await page.see('We sent a 6-digit code to');
});

test('a resend repeats the code, which is pasted with a space', async t => {
  const world = await startWorld(t);
  const page = await world.phone();
  await startSignUp(page);
  const code = await world.mailbox.nextCode(ANA);
  await codeField(page).fill(mistyped({code}).code);
  await page.see('Wrong code. 4 tries left.');

  await advance(world, page, MINUTE);
  await page.button('Resend the code').click();
  await page.getByText(/^Resend in 0:\d\d$/).waitFor();
  assert.equal(await world.mailbox.nextCode(ANA), code);
  await inspect(page, 'code-wrong');

  await advance(world, page, 3 * MINUTE);
  await codeField(page).press('End');
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.see('Your profile');
});

test('an expired code offers a new one, and Change keeps the form', async t => {
  const world = await startWorld(t);
  const page = await world.phone();
  await page.button('Create account').click();
  await page.button('Use only a code').click();
  await page.see('Fill this in.');
  await page.field('Email').fill('other@example.com');
  await page.button('Use only a code').click();
  await page.button('Change').click();
  assert.equal(await page.field('Email').inputValue(), 'other@example.com');
  await page.field('Email').fill(ANA);
  await page.button('Use only a code').click();
  await page.see(ANA);
  await world.mailbox.nextCode(ANA);

  await advance(world, page, 10 * MINUTE + SECOND);
  await page.button('Get a new code').click();
  await enterCode(page, world);
  await page.see('Your profile');
});

test('signing up with a known address opens that account and says so', async t => {
  const world = await startWorld(t);
  await withPassword(world);
  const page = await world.phone();
  await startSignUp(page, ANA, OTHER_PASSWORD);
  await enterCode(page, world);
  await page.getByText(/^You already had an account/).waitFor();
  await page.tab('Map').waitFor();
  await world.visitor.post('/auth/signin', {email: ANA, password: PASSWORD});
});

test('signing up on an account that has only used codes offers to set the password', async t => {
  const world = await startWorld(t);
  await codeOnly(world);
  const page = await world.phone();
  const credentials = {email: ANA, password: PASSWORD};
  await startSignUp(page);
  await enterCode(page, world);
  await page.see(/It has no password/);
  await inspect(page, 'password-offer');
  await world.visitor.refused('wrong_credentials', 'POST', '/auth/signin', credentials);
  await page.button('Set this password').click();
  await page.see(/^Password saved/);
  await world.visitor.post('/auth/signin', credentials);
});

test('being offline or refused keeps the form', async t => {
  const world = await startWorld(t, {env: {SMTP_URL: undefined}});
  const page = await world.phone({path: '/app/code'});
  await page.button('Create account').click();
  await page.field('Email').fill(ANA);
  await page.field('Password').fill('1234567890');
  await page.button('Continue').click();
  await page.see('Check the highlighted fields.');
  await page
    .getByRole('alert')
    .getByText(/too common/)
    .waitFor();

  await page.field('Password').fill(PASSWORD);
  await page.cutOff();
  await page.button('Continue').click();
  await page.see("You're offline");
  await page.reconnect();
  await page.button('Continue').click();
  await page.see(ANA);
  await page.getByText(/The code is printed/).waitFor();
});
