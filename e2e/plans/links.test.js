import assert from 'node:assert/strict';
import {test} from 'node:test';
import {inspect} from '../support/inspect.js';
import {startClub} from './support.js';

const linkTo = plan => `/p/${plan.shareSlug}`;

test("a link's page has preview tags, and one button joins the community and the plan", async t => {
  const {world, club, publish} = await startClub(t);
  const plan = await publish({title: 'Fútbol "5" <b>'});
  const diego = await world.signUp('Diego');
  const page = await world.phone({user: diego, path: linkTo(plan)});
  const tag = name => page.locator(`meta[property="og:${name}"]`).getAttribute('content');
  assert.equal(await tag('title'), 'Fútbol "5" <b>');
  assert.match(await tag('description'), /10:00.* · Fútbol Martes$/);
  assert.equal(await tag('url'), plan.shareUrl);

  await page.see("Only the community's members see who is going.");
  await inspect(page, 'plan-outsider-en');
  assert.equal(new URL(page.url()).pathname, linkTo(plan));
  await page.button('Join community and plan').click();
  await page.see('Going');
  await page.button('Open chat').waitFor();
  assert.equal((await diego.get(`/communities/${club.id}`)).myMembership.status, 'active');
  await page.button('Back').click();
  await page.tab('Map').waitFor();
});

test('an outsider of an approval community asks to join, and sees all once approved', async t => {
  const {world, club, oscar, publish} = await startClub(t, {visibility: 'approval'});
  const plan = await publish();
  const diego = await world.signUp('Diego');
  const page = await world.phone({user: diego, path: linkTo(plan)});
  await page.see('Fútbol 5');
  await inspect(page, 'plan-restricted-en');
  assert.equal(await page.text(plan.placeName).count(), 0);
  assert.equal(await page.button('Open chat').count(), 0);
  await page.button('Request to join community').click();
  await page.see(/^Request sent/);

  await oscar.put(`/communities/${club.id}/members/${diego.id}`, {status: 'active'});
  await page.see('Fútbol Martes: Your request was approved. Welcome!');
  await page.see(plan.placeName);
  await page.button('Join').waitFor();
});

test('an unknown link is "Plan not found", but never while offline', async t => {
  const {world, ana} = await startClub(t);
  const page = await world.phone({user: ana, path: '/p/x7k2q9'});
  await page.see('Plan not found');
  await inspect(page, 'plan-not-found-en');
  await page.goto('/app/plans/mangled');
  await page.button('Go to the map').click();
  await page.tab('Map').waitFor();

  await page.cutOff();
  await page.goto('/p/x7k2q9');
  await page.see("You're offline");
  assert.equal(await page.text('Plan not found').count(), 0);
});

test('a browser that refuses the clipboard does not say that the link was copied', async t => {
  const {ana, publish, open} = await startClub(t);
  const plan = await publish();
  const page = await open(ana, plan);
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Denied'));
  });
  await page.button('Share').click();
  await page.button('Copy link').click();
  await page.see(/^The link couldn't be copied/);
  assert.equal(await page.field('Link').inputValue(), plan.shareUrl);
});
