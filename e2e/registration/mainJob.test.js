import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ANA} from '../../server/testing/registration.js';
import {pinOf} from '../map/mapPage.js';
import {startClub} from '../plans/support.js';
import {startWorld} from '../support/world.js';

/** Taps and types as a person does, and counts both. A field without the focus costs a tap. */
function countEffort(page) {
  const effort = {taps: 0, fields: 0};
  async function tap(control) {
    effort.taps += 1;
    await control.click();
  }
  async function type(label, text) {
    const field = page.field(label);
    if (!(await field.evaluate(input => input === document.activeElement))) await tap(field);
    effort.fields += 1;
    await page.keyboard.type(text);
  }
  return {effort, tap, type};
}

/** A newcomer opens `pathOf(plan)`, presses `action`, and gets as far as typing their name. */
async function arrive(t, pathOf, action) {
  const {world, oscar, publish} = await startClub(t);
  const plan = await publish({capacity: 10});
  const page = await world.phone({path: pathOf(plan)});
  const {effort, tap, type} = countEffort(page);
  await tap(page.button(action));
  await type('Email', ANA);
  await tap(page.button('Email me a code'));
  await type('6-digit code', await world.mailbox.nextCode(ANA));
  await type('Name', 'Ana Benítez');

  async function effortOnceGoing() {
    await page.see('Going');
    assert.equal((await oscar.get(`/plans/${plan.id}`)).goingCount, 2);
    return effort;
  }
  return {page, plan, tap, type, effortOnceGoing};
}

test('from a link to "Going" takes 3 taps and 3 fields', async t => {
  const {page, tap, effortOnceGoing} = await arrive(t, plan => `/p/${plan.shareSlug}`, 'Join');
  await tap(page.button('Save and join the plan'));
  assert.deepEqual(await effortOnceGoing(), {taps: 3, fields: 3});
});

test('from Welcome to "Going", by Discover and the map, takes 9 taps and 4 fields', async t => {
  const {page, plan, tap, type, effortOnceGoing} = await arrive(
    t,
    () => '/',
    'Continue with email',
  );
  await tap(page.button('Sports'));
  await type('Home city', 'Luque');
  await tap(page.button('Save and discover'));
  await tap(page.button('Join: Fútbol Martes'));
  await page.see('Member');
  await tap(page.tab('Map'));
  await tap(pinOf(page, plan.title));
  await tap(page.button('Join'));
  assert.deepEqual(await effortOnceGoing(), {taps: 9, fields: 4});
});

test('"Discover communities" works every time, from the map and from Create plan', async t => {
  const world = await startWorld(t);
  const page = await world.phone({user: await world.signUp('Ana')});
  for (const via of [null, null, 'Create plan', 'Create plan']) {
    if (via) {
      await page.button(via).click();
      await page.waitForURL(/plan-form/);
    }
    await page.button('Discover communities').click();
    await page.getByRole('searchbox').waitFor();
    await page.tab('Map').click();
  }
});
