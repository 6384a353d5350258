import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity, makePlan} from '../../server/testing/fixtures.js';
import {pinOf} from '../map/mapPage.js';
import {startWorld} from '../support/world.js';
import {enterCode, fillProfile, restartAfterStoring, startSignUp} from './steps.js';

async function startWithPlan(t) {
  const world = await startWorld(t);
  const oscar = await world.signUp('Óscar');
  const community = await makeCommunity(oscar, [], {name: 'Fútbol Martes'});
  return {world, oscar, plan: await makePlan(oscar, community, {capacity: 10})};
}

test('a newcomer signs up, joins a community, taps a pin and is going', async t => {
  const {world, oscar, plan} = await startWithPlan(t);
  const page = await world.phone();
  await startSignUp(page);
  await enterCode(page, world);
  await fillProfile(page);
  await page.button('Save and discover').click();

  await page.button('Join: Fútbol Martes').click();
  await page.see('Member');
  await page.tab('Map').click();
  await pinOf(page, plan.title).click();
  await page.button('Join').click();

  await page.see('Going');
  assert.equal((await oscar.get(`/plans/${plan.id}`)).goingCount, 2);
});

test('a shared link waits through sign-up and a restart in setup, and one tap then joins', async t => {
  const {world, oscar, plan} = await startWithPlan(t);
  const page = await world.phone({path: `/p/${plan.shareSlug}`});
  await page.see('The plan that was shared with you opens once you sign in.');
  await startSignUp(page);
  await enterCode(page, world);
  await fillProfile(page);
  await restartAfterStoring(page, 'Luque');

  await page.button('Save and see the plan').click();
  await page.see(plan.title);
  await page.button('Join community and plan').click();
  await page.see('Going');
  assert.equal((await oscar.get(`/plans/${plan.id}`)).goingCount, 2);
});
