import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY} from '#core/time';
import {planBody} from '../../testing/fixtures.js';
import {noticeTypesOf, stageGame} from '../../testing/game.js';

test("a repeat tells the earlier plan's people once, if they are still members and have no block", async t => {
  const {clock, signUp, ana, beto, cami, dani, community, plan, join, newSubjects} =
    await stageGame(t, {capacity: 2});
  const eli = await signUp('Eli');
  await eli.post(`/communities/${community.id}/membership`);
  for (const user of [beto, cami, dani, eli]) await join(user);
  clock.advance(2 * DAY);
  await dani.delete(`/communities/${community.id}/membership`);
  await eli.put(`/me/blocks/${ana.id}`);

  const repeat = planBody(community, clock.now(), {repeatOf: plan.id});
  await beto.refused('invalid_input', 'POST', '/plans', repeat);
  await ana.post('/plans', repeat);
  await ana.post('/plans', repeat);
  const told = await Promise.all([ana, beto, cami, dani, eli].map(noticeTypesOf));
  assert.deepEqual(told, [[], ['repeated'], ['repeated'], [], []]);
  assert.deepEqual(await newSubjects(cami), ["It's on again: Fútbol 5"]);
});

test('the organizer hears of a seat left empty in the last day, and sees who dropped out', async t => {
  const fields = {capacity: 2, startsAt: '2027-06-17T13:00:00Z'};
  const {clock, ana, beto, cami, dani, path, join, leave} = await stageGame(t, fields);
  await join(beto);
  await leave(beto);
  clock.advance(DAY);
  for (const user of [beto, cami, dani]) await join(user);
  await leave(dani);
  await leave(beto);
  assert.deepEqual(await noticeTypesOf(ana), []);
  await leave(cami);
  assert.deepEqual(await noticeTypesOf(ana), ['left']);

  const listFor = async user =>
    (await user.get(`${path}/attendees?withDropouts=true`)).items.map(
      ({user, state}) => `${user.displayName} ${state}`,
    );
  assert.deepEqual(await listFor(ana), ['Ana going', 'Beto left', 'Cami left']);
  assert.deepEqual(await listFor(dani), ['Ana going']);
});

test('Join holds only on the terms that were shown, and joins no community otherwise', async t => {
  const {signUp, ana, path, community} = await stageGame(t);
  const stranger = await signUp('Eli');
  await ana.put(path, {pricePyg: 90_000});
  const joining = seenPricePyg => [`${path}/rsvp`, {joinCommunity: true, seenPricePyg}];

  const {plan} = await stranger.refused('plan_changed', 'POST', ...joining(0));
  assert.deepEqual([plan.pricePyg, plan.myRsvp, plan.goingCount], [90_000, null, 1]);
  assert.equal((await stranger.get(`/communities/${community.id}`)).myMembership, null);
  assert.equal((await stranger.post(...joining(90_000))).myRsvp.state, 'going');
});

test('Leave gives up no more than the person knew of', async t => {
  const {beto, cami, dani, path, join, leave} = await stageGame(t, {capacity: 2});
  for (const user of [beto, cami, dani]) await join(user);
  await beto.refused('plan_changed', 'DELETE', `${path}/rsvp`, {seenOthersWaiting: false});
  await leave(beto);
  const {plan} = await cami.refused('plan_changed', 'DELETE', `${path}/rsvp`, {
    seenState: 'waitlisted',
  });
  assert.equal(plan.myRsvp.state, 'going');
});
