import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ANA, OTHER_PASSWORD, PASSWORD} from '../../server/testing/registration.js';
import {startClub} from '../plans/support.js';
import {dialogButton} from '../support/dialogButton.js';
import {startWorld} from '../support/world.js';
import {openProfile, rowsOf, withPassword} from './accounts.js';
import {enterByCode, enterCode, fillProfile, loseReply} from './steps.js';

/** Waits for the failure to show, dismisses it, and presses the button again. */
async function retry(page, name) {
  await page.getByRole('alert').getByText("You're offline").click();
  await page.button(name).click();
}

async function pressLosingReply(page, name, request) {
  await loseReply(page, request);
  await page.button(name).click();
  await retry(page, name);
}

test('each step of a sign-up loses its reply, and there is one code, account and session', async t => {
  const world = await startWorld(t);
  const page = await world.phone({path: '/app/sign-up'});
  await page.field('Email').fill(ANA);
  await page.field('Password').fill(PASSWORD);
  await pressLosingReply(page, 'Continue', 'POST /auth/signup');
  await loseReply(page, 'POST /auth/code/verify');
  await enterCode(page, world);
  await retry(page, 'Confirm');
  await fillProfile(page);
  await pressLosingReply(page, 'Save and discover', 'PATCH /me');
  await page.getByRole('searchbox').waitFor();

  await page.goto('/app/profile/devices');
  await page.see('This device');
  assert.equal(world.mailbox.received(ANA).length, 1);
  assert.equal((await rowsOf(world, 'sessions')).length, 1);
});

test('"Save and join" loses a reply, and its plan still shows the seat', async t => {
  const {world, oscar, publish} = await startClub(t);
  const plan = await publish();
  const page = await world.phone({path: `/p/${plan.shareSlug}`});
  await page.button('Join').click();
  await enterByCode(page, world);
  await page.field('Name').fill('Noemí');
  await loseReply(page, `POST /plans/${plan.id}/rsvp`);
  await pressLosingReply(page, 'Save and join the plan', 'PATCH /me');
  await page.see('Going');
  assert.equal((await oscar.get(`/plans/${plan.id}`)).goingCount, 2);
});

test('a change of password, and then of address, succeed on the retry', async t => {
  const {world, page} = await openProfile(t);
  const email = 'ana.nueva@example.com';
  await page.button('Change password').click();
  await page.field('Current password').fill(PASSWORD);
  await page.field('New password').fill(OTHER_PASSWORD);
  await pressLosingReply(page, 'Save password', 'PUT /me/password');
  await page.see(/^Password saved/);

  await page.button('Change email').click();
  await page.field('New email').fill(email);
  await page.field('Current password').fill(OTHER_PASSWORD);
  await pressLosingReply(page, 'Continue', 'POST /me/email');
  await loseReply(page, 'POST /me/email/verify');
  await enterCode(page, world, email);
  await retry(page, 'Confirm');
  await page.see(`Your address is now ${email}.`);
  await world.visitor.post('/auth/signin', {email, password: OTHER_PASSWORD});
});

async function deleteLosingReply(page) {
  await page.field('Current password').fill(PASSWORD);
  await loseReply(page, 'DELETE /me');
  await page.keyboard.press('Enter');
  await dialogButton(page, 'Delete for good').click();
}

async function seeDeleted(page, world) {
  await page.see('Your account was deleted');
  await page.button('Continue with email').waitFor();
  assert.deepEqual(await rowsOf(world, 'users'), []);
}

test('a deletion whose reply is lost shows as done once the socket closes', async t => {
  const {world, page} = await openProfile(t);
  await page.button('Delete account').click();
  await deleteLosingReply(page);
  await seeDeleted(page, world);
});

test('with no socket, it shows as done on the retry', async t => {
  const world = await startWorld(t);
  const page = await world.phone({user: await withPassword(world), path: '/health'});
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.goto('/app/profile/delete');
  await deleteLosingReply(page);
  await retry(page, 'Delete account');
  await seeDeleted(page, world);
});
