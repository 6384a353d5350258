import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makePlan} from '../../server/testing/fixtures.js';
import {queueOf, report} from '../../server/testing/safety.js';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {holdWrites} from '../support/mishaps.js';
import {chooseFromMenu, startClub, stored} from './support.js';

const STILL_ON = /going|waitlist|in line/i;

test('the organizer removes someone, who may join again once allowed', async t => {
  const {oscar, ana, bruno, celia, publish, open} = await startClub(t);
  const plan = await publish({capacity: 2}, [ana, bruno, celia]);
  const guest = await open(ana, plan);
  await stored(guest, '"cursor":0');
  const page = await open(oscar, plan);
  await page.button('See who is going').click();
  await page.see('2nd in line');

  await page.button('Remove Ana López').click();
  await Promise.all([
    guest.see('Fútbol 5: You were removed from this plan.'),
    dialogButton(page, 'Remove').click(),
  ]);
  await guest.see('Removed');
  assert.equal(await guest.button(/^(Join|Leave)/).count(), 0);
  await page.gone('2nd in line');
  await inspect(page, 'plan-people-en');
  await inspect(guest, 'plan-removed-en');

  await page.button('Allow again: Ana López').click();
  await page.see('Ana López can join again.');
  await guest.button('Join waitlist').click();
  await guest.see('Waitlisted · 2nd in line');
  await guest.button('See who is going').click();
  await guest.see('Celia Ortiz');
  assert.equal(await guest.button(/^Remove/).count(), 0);
  await guest.text('Bruno Giménez').click();
  await guest.button(/^Block/).waitFor();
});

test('a change and a cancellation reach those who signed up', async t => {
  const {oscar, ana, publish, open} = await startClub(t);
  const plan = await publish({}, [ana]);
  const guest = await open(ana, plan);
  await stored(guest, '"cursor":0');
  await oscar.put(`/plans/${plan.id}`, {placeName: 'Costanera', pricePyg: 30000});
  await guest.see('Fútbol 5: New place and price.');
  await guest.see('Gs. 30.000 per person');

  const page = await open(oscar, plan);
  await chooseFromMenu(page, 'Cancel plan');
  await dialogButton(page, 'Keep plan').click();
  await page.gone('Edit plan');
  assert.equal((await oscar.get(`/plans/${plan.id}`)).status, 'published');
  await chooseFromMenu(page, 'Cancel plan');
  await page.see('Cancel this plan?');
  await Promise.all([
    guest.see('Fútbol 5: This plan was cancelled.'),
    dialogButton(page, 'Cancel plan').click(),
  ]);
  await page.see('Cancelled');
  assert.equal(await page.button('More options').count(), 0);
  await guest.see('Cancelled');
  assert.equal(await guest.button('Leave').count(), 0);
  assert.equal(await guest.text(STILL_ON).count(), 0);
  await inspect(guest, 'plan-cancelled-en');
});

test("a moderator's removal takes a plan's text off its page and the calendar", async t => {
  const {club, oscar, ana, bruno, open} = await startClub(t);
  const plan = await makePlan(bruno, club, {description: 'Cheap followers'}, [ana]);
  const page = await open(ana, plan);
  await page.see('Cheap followers');
  await report(ana, 'plan', plan);
  const [{id}] = await queueOf(oscar, club);
  await oscar.post(`/reports/${id}/resolve`, {action: 'remove'});

  await page.see('Removed by moderator');
  assert.equal(await page.text(/Cheap followers|Fútbol 5|Parque Ñu Guasu/).count(), 0);
  assert.equal(await page.button(/Share|More options|Leave/).count(), 0);
  await inspect(page, 'plan-moderated-en');
  await page.button('Back').click();
  await page.tab('Calendar').click();
  await page.button('Wednesday 16 June, 1 plan').click();
  await page.button(/Removed by moderator.*Cancelled/).waitFor();
});

test('an ended plan offers only its chat, and nobody is going or waiting any more', async t => {
  const {world, ana, bruno, publish, open} = await startClub(t);
  const plan = await publish({capacity: 2}, [ana, bruno]);
  world.clock.set(plan.endsAt);
  const page = await open(bruno, plan);
  for (const words of ['Ended', 'Open chat', 'No seat opened up', '2 had signed up'])
    await page.see(words);
  assert.equal(await page.button('Leave').count(), 0);
  assert.equal(await page.text(STILL_ON).count(), 0);

  await page.button('See who signed up').click();
  await page.see('Were waiting');
  assert.equal(await page.text(STILL_ON).count(), 0);
});

test('Cancel plan shows that it waits on a hung link', async t => {
  const {oscar, publish, open} = await startClub(t);
  const page = await open(oscar, await publish());
  await chooseFromMenu(page, 'Cancel plan');
  const nextWrite = await holdWrites(page);
  await page.see('Cancel this plan?');
  await dialogButton(page, 'Cancel plan').click();
  await page.see('Waiting for the server…');
  await (await nextWrite()).continue();
  await page.see('Cancelled');
  await page.gone('Waiting for the server…');
});

test('the list of people is numbered, and shows the organizer who dropped out', async t => {
  const {oscar, ana, bruno, celia, publish, open} = await startClub(t);
  const plan = await publish({capacity: 2}, [ana, bruno, celia]);
  const page = await open(oscar, plan);
  await page.button('See who is going').click();
  await page.see('2nd in line');
  await ana.delete(`/plans/${plan.id}/rsvp`);
  await page.see(/^Going1.*Óscar.*2.*Bruno.*Waitlist1.*Celia.*Dropped out\D*Ana López$/);
});

for (const [which, today, repeated] of [
  ['a future', '2027-06-15', 'Wed 23 Jun'],
  ['an ended', '2027-06-17', 'Wed 23 Jun'],
  ['a long-past', '2027-08-06', 'Wed 11 Aug'],
]) {
  test(`two taps repeat ${which} plan in the next week that lies ahead`, async t => {
    const {world, oscar, publish, open} = await startClub(t);
    const plan = await publish({
      startsAt: '2027-06-16T23:00:00Z',
      capacity: 14,
      pricePyg: 25_000,
      description: 'Traé agua.',
    });
    world.clock.set(`${today}T15:00:00Z`);
    const page = await open(oscar, plan);
    await page.button('Repeat').click();
    await page.button('Publish').click();
    await page.see(`Fútbol 5 · ${repeated} 20:00 · Parque Ñu Guasu · Gs. 25.000`);
    for (const words of [`${repeated} · 20:00–22:00`, '1/14 going', 'Traé agua.'])
      await page.see(words);
  });
}

test('a plan abroad says when it starts there, on its page and in what is shared', async t => {
  const {oscar, publish, open} = await startClub(t);
  const plan = await publish({lat: 40.42, lng: -3.7, startsAt: '2027-07-09T23:00:00Z'});
  const page = await open(oscar, plan);
  await page.see('Fri 9 Jul · 20:00–22:00');
  await page.see('Shown in your time. It starts on Sat 10 Jul 01:00 (Madrid time).');
  await page.button('Share').click();
  await page.see('Fútbol 5 · Sat 10 Jul 01:00 (Madrid time) · Parque Ñu Guasu · Free');
});
