import assert from 'node:assert/strict';
import {test} from 'node:test';
import {stageGame} from '../../testing/game.js';
import {joinPlan} from './rsvp.js';

const hearsPlan = (socket, matches) => socket.hears('plan:changed', ({plan}) => matches(plan));

test('joins that come together reach a watcher as one small event', async t => {
  const {ctx, ana, beto, cami, dani, plan, path} = await stageGame(t, {capacity: 3});
  const socket = await ana.connect();
  await ctx.transact(async tx => {
    for (const user of [beto, cami, dani]) await joinPlan(tx, user, plan.id);
  });
  await hearsPlan(socket, ({waitingCount}) => waitingCount === 1);

  const {version, attendees, communityId} = await ana.get(path);
  assert.deepEqual(socket.heard('plan:changed'), [
    {planId: plan.id, communityId, version, plan: {goingCount: 3, waitingCount: 1, attendees}},
  ]);
});

test('an edit brings the whole plan, and each person hears only of their own seat', async t => {
  const {ana, beto, cami, dani, path, join, leave} = await stageGame(t, {capacity: 2});
  for (const user of [beto, cami, dani]) await join(user);
  const users = [ana, beto, cami, dani];
  const sockets = await Promise.all(users.map(user => user.connect()));
  await leave(beto);
  const events = await Promise.all(sockets.map(socket => socket.hears('plan:changed')));
  assert.deepEqual(
    events.map(({plan}) => plan.myRsvp),
    [undefined, null, {state: 'going', position: null}, {state: 'waitlisted', position: 1}],
  );

  const {id, communityId, version, myRsvp, community, ...shared} = await ana.put(path, {
    title: 'Otro',
  });
  assert.deepEqual((await hearsPlan(sockets[3], ({title}) => title === 'Otro')).plan, shared);
});

test('someone who is banned hears nothing more of the plan that they lost', async t => {
  const {ana, beto, community, join} = await stageGame(t);
  await join(beto);
  const [organizer, banned] = [await ana.connect(), await beto.connect()];
  await ana.put(`/communities/${community.id}/members/${beto.id}`, {status: 'banned'});
  await hearsPlan(organizer, ({goingCount}) => goingCount === 1);
  await banned.emitWithAck('nothing');
  assert.deepEqual(banned.heard('plan:changed'), []);
});

test('a reply that has not changed is a 304, and a rename changes it', async t => {
  const {ana, beto, community, plan} = await stageGame(t);
  const {headers} = await beto.call('GET', '/plans');
  const again = () =>
    beto.call('GET', '/plans', undefined, {headers: {'if-none-match': headers.etag}});
  assert.equal((await again()).status, 304);
  await ana.put(`/communities/${community.id}`, {name: 'Otro nombre'});
  assert.ok((await again()).body.items[0].version > plan.version);
});
