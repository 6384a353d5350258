import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR, MINUTE, toIso} from '#core/time';
import {TEST_TIME} from '../../server/testing/server.js';
import {bubble, startChat, write} from './scene.js';

async function assertArchived(page) {
  await page.getByRole('heading', {name: 'Archived'}).waitFor();
  assert.ok(await page.field('Message').isDisabled());
  assert.ok(await page.button('Send').isDisabled());
}

test('check 9: the chat of an ended plan is readable, with the input disabled', async t => {
  const {world, caro, plan, asBeto, open} = await startChat(t);
  await asBeto.say('Buen partido');
  world.clock.set(Date.parse(plan.endsAt) + HOUR);

  const page = await open(caro);
  await page.see('Buen partido');
  await assertArchived(page);
});

test('an open chat is archived as its plan ends', async t => {
  const start = Date.parse(TEST_TIME) + 5 * MINUTE;
  const times = {startsAt: toIso(start), endsAt: toIso(start + 5 * MINUTE)};
  const {world, caro, open} = await startChat(t, times);
  const page = await open(caro);
  await page.getByRole('heading', {name: 'Fútbol 5'}).waitFor();
  await page.field('Message').fill('A medio escribir');

  // Cut off, so that the app can only know by its own clock.
  await page.cutOff();
  world.clock.advance(10 * MINUTE);
  await page.clock.fastForward(10 * MINUTE);
  await assertArchived(page);
  assert.equal(await page.field('Message').inputValue(), 'A medio escribir');
  await page.see('This chat is read-only');
});

test('an open chat is archived as its plan is cancelled', async t => {
  const {ana, caro, plan, open} = await startChat(t);
  const page = await open(caro);
  await write(page, '¿Y si llueve?');
  await bubble(page, '¿Y si llueve?').waitFor();
  await ana.post(`/plans/${plan.id}/cancel`);
  await assertArchived(page);
});

test('a ban closes an open chat, and it opens again for a member who is let back in', async t => {
  const {ana, caro, community, asBeto, open} = await startChat(t);
  const membership = `/communities/${community.id}/members/${caro.id}`;
  const page = await open(caro);
  await asBeto.say('Antes');
  await page.see('Antes');

  await ana.put(membership, {status: 'banned'});
  await page.see("You've been banned from this community.");
  assert.equal(await page.text('Antes').count(), 0);
  assert.equal(await page.field('Message').count(), 0);

  await ana.put(membership, {status: 'active'});
  await caro.post(`/communities/${community.id}/membership`);
  await page.see('Antes');
  await asBeto.say('Después');
  await page.see('Después');

  await ana.put(membership, {status: 'banned'});
  await page.gone('Después');
  await page.button('Back').click();
  await page.tab('Map').waitFor();
});
