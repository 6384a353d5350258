import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {makePlan, makeUsers} from '../../testing/fixtures.js';
import {say, stageCommunity} from '../../testing/safety.js';
import {startServer} from '../../testing/server.js';

const textsAt = async (user, url) => (await user.get(url)).items.map(({text}) => text);

test('blocks are listed newest first, in pages, and are safe to repeat', async t => {
  const server = await startServer(t);
  const [ana, beto, caro] = await makeUsers(server, 'Ana', 'Beto', 'Caro');
  await ana.put(`/me/blocks/${beto.id}`);
  server.clock.advance(1000);
  await Promise.all([ana.put(`/me/blocks/${caro.id}`), ana.put(`/me/blocks/${caro.id}`)]);

  const first = await ana.get('/me/blocks?limit=1');
  const second = await ana.get(`/me/blocks?limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual(first.items[0].user, {id: caro.id, displayName: 'Caro', photoUrl: null});
  assert.deepEqual([second.items[0].blockedId, second.nextCursor], [beto.id, null]);
  assert.deepEqual((await beto.get('/me/blocks')).items, []);

  await beto.delete(`/me/blocks/${caro.id}`);
  await ana.delete(`/me/blocks/${beto.id}`);
  await ana.delete(`/me/blocks/${beto.id}`);
  assert.deepEqual((await ana.get('/me/blocks')).items, first.items);
});

test('nobody blocks themselves, or someone who has no profile or no account', async t => {
  const [ana, unfinished] = await makeUsers(await startServer(t), 'Ana', null);
  await ana.refused('forbidden', 'PUT', `/me/blocks/${ana.id}`);
  await ana.refused('not_found', 'PUT', `/me/blocks/${unfinished.id}`);
  await ana.refused('not_found', 'PUT', `/me/blocks/${randomUUID()}`);
});

test('a block hides posts and messages one way, until it is lifted', async t => {
  const {ana, beto, community, plan, write} = await stageCommunity(await startServer(t));
  await ana.put(`/me/blocks/${beto.id}`);
  for (const user of [ana, beto]) {
    await write(user, user.displayName);
    await say(user, plan, user.displayName);
  }

  const lists = [`/communities/${community.id}/posts`, `/plans/${plan.id}/messages`];
  for (const url of lists) {
    assert.deepEqual(await textsAt(ana, url), ['Ana']);
    assert.deepEqual((await textsAt(beto, url)).sort(), ['Ana', 'Beto']);
  }
  await ana.delete(`/me/blocks/${beto.id}`);
  for (const url of lists) assert.deepEqual((await textsAt(ana, url)).sort(), ['Ana', 'Beto']);
});

test("a blocked user is not told, and cannot write in the blocker's plans", async t => {
  const {ana, beto, community} = await stageCommunity(await startServer(t));
  const plan = await makePlan(ana, community);
  await ana.put(`/me/blocks/${beto.id}`);

  const socket = await beto.connect();
  const ack = await socket.emitWithAck('message:send', {
    planId: plan.id,
    clientId: 'a',
    text: 'Hi',
  });
  assert.equal(ack.code, 'cannot_message');
  assert.deepEqual((await beto.get('/me/notices')).items, []);
});
