import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY} from '#core/time';
import {noticeTypesOf, stageGame} from '../../testing/game.js';
import {say} from '../../testing/safety.js';
import {purgeOldNotices} from './listNotices.js';

test('notices page newest first, are read on all devices at once, and last 90 days', async t => {
  const {ctx, clock, ana, beto, path, join} = await stageGame(t);
  await join(beto);
  for (const pricePyg of [1, 2, 3]) await ana.put(path, {pricePyg});
  const seqs = async query => (await beto.get(`/me/notices?${query}`)).items.map(({seq}) => seq);
  assert.deepEqual([await seqs('before='), await seqs('before=3&limit=1')], [[3, 2, 1], [2]]);

  const socket = await beto.connect();
  for (const seq of [99, 1]) await beto.put('/me/notices/read', {seq});
  assert.deepEqual(await socket.hears('notices:read'), {readSeq: 3});
  assert.equal((await beto.get('/me/notices')).readSeq, 3);

  clock.advance(90 * DAY);
  await purgeOldNotices(ctx);
  assert.deepEqual(await seqs('before='), []);
});

test("a chat is unread for those signed up, and the organizer's messages raise one notice until read", async t => {
  const {ana, beto, cami, dani, plan, path, join} = await stageGame(t);
  const unreadOf = async user => (await user.connect()).heard('ready')[0].chats;
  for (const user of [beto, cami]) await join(user);
  await cami.put(`/me/blocks/${ana.id}`);
  await say(ana, plan, 'Traigan agua');
  const {seq} = await say(ana, plan, 'Y hielo');
  assert.deepEqual(await Promise.all([ana, beto, cami, dani].map(unreadOf)), [
    [],
    [{planId: plan.id, seq}],
    [],
    [],
  ]);
  assert.deepEqual(
    [await noticeTypesOf(beto), await noticeTypesOf(cami)],
    [['organizer_wrote'], []],
  );

  await beto.put(`${path}/messages/read`, {seq});
  assert.deepEqual(await unreadOf(beto), []);
  await say(ana, plan, 'Llueve');
  assert.deepEqual(await noticeTypesOf(beto), ['organizer_wrote', 'organizer_wrote']);
});

test('admins alone are told of each request, and emailed once a day', async t => {
  const {clock, signUp, ana, beto, cami, community, newSubjects} = await stageGame(t);
  const path = `/communities/${community.id}`;
  await ana.put(path, {name: 'Cerrada', visibility: 'approval'});
  await ana.put(`${path}/members/${beto.id}`, {role: 'moderator'});
  const ask = async () => (await signUp('Eli')).post(`${path}/membership`);
  await ask();
  await ask();
  assert.deepEqual(await Promise.all([ana, beto, cami].map(noticeTypesOf)), [
    ['requested', 'requested'],
    ['requested', 'requested'],
    [],
  ]);
  assert.deepEqual(await newSubjects(beto), ['A request to join Cerrada']);
  clock.advance(DAY);
  await ask();
  assert.deepEqual(await newSubjects(beto), ['A request to join Cerrada']);
});
