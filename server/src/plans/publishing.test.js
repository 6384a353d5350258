import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, HOUR, toIso} from '#core/time';
import {makeCommunity, makePlan, makeUsers, planBody} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {removePlanAsModerator} from './cancelling.js';

async function start(t) {
  const server = await startServer(t);
  const [ana, beto, cami] = await makeUsers(server, 'Ana', 'Beto', 'Cami');
  const community = await makeCommunity(ana, [beto], {category: 'music'});
  return {...server, ana, beto, cami, community, now: server.clock.now()};
}

const problemsOf = async (user, ...request) =>
  (await user.refused('invalid_input', ...request)).fields;

test('a member publishes a plan and is going; an outsider cannot', async t => {
  const {ctx, beto, cami, community, now} = await start(t);
  const body = planBody(community, now, {capacity: 2});
  await cami.refused('members_only', 'POST', '/plans', body);

  const plan = await beto.post('/plans', body);
  const person = {id: beto.id, displayName: 'Beto', photoUrl: null};
  assert.deepEqual([plan.category, plan.pricePyg, plan.goingCount], ['music', 0, 1]);
  assert.deepEqual([plan.organizer, plan.attendees], [person, [person]]);
  assert.match(plan.shareSlug, /^[a-z\d]{10}$/);
  assert.equal(plan.shareUrl, `${ctx.settings.publicUrl}/p/${plan.shareSlug}`);
});

test('a repeated clientId gives the first plan, even once that has started', async t => {
  const {ana, beto, community, clock, now} = await start(t);
  const body = planBody(community, now, {clientId: 'draft-1'});
  const [first, second] = await Promise.all([ana.post('/plans', body), ana.post('/plans', body)]);
  assert.equal(second.id, first.id);
  assert.notEqual((await beto.post('/plans', body)).id, first.id);
  clock.advance(DAY + HOUR);
  assert.equal((await ana.post('/plans', body)).id, first.id);
});

test('times are judged by the server, and a started plan keeps its start', async t => {
  const {ana, community, clock, now} = await start(t);
  const create = fields => problemsOf(ana, 'POST', '/plans', planBody(community, now, fields));
  assert.deepEqual(await create({startsAt: toIso(now)}), {startsAt: 'in_the_past'});
  assert.deepEqual(await create({endsAt: toIso(now + DAY)}), {endsAt: 'before_start'});
  assert.deepEqual(await create({endsAt: toIso(now + 8 * DAY + 1)}), {endsAt: 'lasts_too_long'});

  const plan = await makePlan(ana, community);
  const url = `/plans/${plan.id}`;
  clock.advance(DAY + HOUR);
  const later = toIso(now + DAY + 3 * HOUR);
  assert.deepEqual(await problemsOf(ana, 'PUT', url, {startsAt: later}), {
    startsAt: 'already_started',
  });
  assert.equal((await ana.put(url, {startsAt: plan.startsAt, endsAt: later})).endsAt, later);
  clock.set(later);
  await ana.refused('plan_ended', 'PUT', url, {title: 'Revancha'});
  await ana.refused('plan_ended', 'POST', `${url}/cancel`);
});

test('only the organizer edits or cancels, the community stays, and cancelled is final', async t => {
  const {ana, beto, community} = await start(t);
  const plan = await makePlan(beto, community, {}, [ana]);
  const url = `/plans/${plan.id}`;
  await ana.refused('organizer_only', 'PUT', url, {title: 'Mío'});
  await ana.refused('organizer_only', 'POST', `${url}/cancel`);
  assert.deepEqual(await beto.put(url, {communityId: (await makeCommunity(beto)).id}), {
    ...plan,
    version: plan.version + 1,
  });

  assert.equal((await beto.post(`${url}/cancel`)).status, 'cancelled');
  await beto.post(`${url}/cancel`);
  assert.equal((await ana.get('/me/notices')).items.length, 1);
  await beto.refused('plan_cancelled', 'PUT', url, {title: 'Otra vez'});
  await ana.refused('plan_cancelled', 'POST', `${url}/rsvp`);
});

test("a moderator's removal cancels the plan and leaves its text in no reply", async t => {
  const {ctx, ana, beto, community} = await start(t);
  const text = {title: 'Estafa', description: 'Estafa', placeName: 'Estafa'};
  const plan = await makePlan(beto, community, text, [ana]);
  await beto.put(`/plans/${plan.id}`, {pricePyg: 5000});
  await removePlanAsModerator(ctx, plan.id);

  const replies = await Promise.all(
    [`/plans/${plan.id}`, '/me/calendar', '/me/notices'].map(url => ana.get(url)),
  );
  assert.doesNotMatch(JSON.stringify(replies), /Estafa/);
  assert.deepEqual([replies[0].status, replies[0].removedByModerator], ['cancelled', true]);
  const [{type, title}] = (await beto.get('/me/notices')).items;
  assert.deepEqual([type, title], ['cancelled', community.name]);
});
