// No route may run a query for each row that it reads or changes.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addCrowd} from '../testing/crowd.js';
import {stageScene} from '../testing/permissionScene.js';
import {PERMISSIONS, urlOf} from '../testing/permissionTable.js';
import {startServer} from '../testing/server.js';
import {deleteAccount} from './members/deleteAccount.js';

const SIZES = [1, 4];

/** A server of its own, so that the lists which everyone shares have that size too. */
async function stageSize(t, size, onQuery) {
  const server = await startServer(t);
  // Emails are sent one at a time, outside any request.
  await server.ctx.courier.stop();
  server.ctx.db = server.ctx.db.withPlugin({
    transformQuery: ({node}) => node,
    transformResult({result}) {
      onQuery();
      return result;
    },
  });
  const scene = await stageScene(server, 'approval');
  return {...scene, ctx: server.ctx, crowd: await addCrowd(server, scene, size)};
}

/** Gives a scene of each size, and `assertSameCount(name, act)`, which gives that count of queries. */
async function stageSizes(t) {
  let count = 0;
  const scenes = [];
  for (const size of SIZES) scenes.push(await stageSize(t, size, () => (count += 1)));

  async function assertSameCount(name, act) {
    const counts = [];
    for (const scene of scenes) {
      count = 0;
      await act(scene);
      counts.push(count);
    }
    assert.equal(counts[1], counts[0], `${name} ran ${counts.join(' queries, and then ')}`);
    return counts[0];
  }
  return {scenes, assertSameCount};
}

async function typesOfNotices(user) {
  const {items} = await user.get('/me/notices');
  assert.deepEqual(
    items.map(({seq}) => seq),
    items.map((_, at) => at + 1),
  );
  return items.map(({type}) => type);
}

test('a longer list takes no more queries', async t => {
  const {assertSameCount} = await stageSizes(t);
  for (const [name, , request] of PERMISSIONS.filter(([route]) => route.startsWith('GET'))) {
    await assertSameCount(name, scene => {
      const {params, query} = request?.(scene) ?? {};
      return scene.owner.call('GET', urlOf(name, params), undefined, {query});
    });
  }
  assert.equal(await assertSameCount('The map', ({owner}) => owner.get('/plans')), 2);
});

const WIDE_WRITES = {
  'cancelling a plan': ({author, plan}) => author.post(`/plans/${plan.id}/cancel`),
  'leaving a community': ({author, community}) =>
    author.delete(`/communities/${community.id}/membership`),
  'a ban': ({owner, author, community}) =>
    owner.put(`/communities/${community.id}/members/${author.id}`, {
      status: 'banned',
      removeContent: true,
    }),
  'making a community public': ({owner, community}) =>
    owner.put(`/communities/${community.id}`, {visibility: 'public'}),
};

for (const [name, act] of Object.entries(WIDE_WRITES)) {
  test(`${name} takes no more queries for reaching more people`, async t => {
    const {assertSameCount} = await stageSizes(t);
    assert.ok((await assertSameCount(name, act)) > 2);
  });
}

test('deleting an account reaches every plan, community and person in the same queries', async t => {
  const {scenes, assertSameCount} = await stageSizes(t);
  await assertSameCount('Deleting', ({ctx, author}) =>
    ctx.transact(tx => deleteAccount(tx, author.id)),
  );

  for (const {person, applicant, ...theirs} of scenes[1].crowd) {
    const planOf = name => person.get(`/plans/${theirs[name].id}`);
    assert.equal((await planOf('organized')).status, 'cancelled');
    assert.equal((await planOf('orphaned')).status, 'cancelled');
    const {goingCount, myRsvp} = await planOf('full');
    assert.deepEqual([goingCount, myRsvp.state], [2, 'going']);

    const heirloom = await person.get(`/communities/${theirs.inherited.id}`);
    assert.deepEqual(
      [heirloom.ownerId, heirloom.myMembership.role, heirloom.memberCount],
      [person.id, 'admin', 1],
    );
    await person.refused('community_not_found', 'GET', `/communities/${theirs.heirless.id}`);

    const news = (await typesOfNotices(person)).slice(-5).sort();
    assert.deepEqual(news, ['archived', 'cancelled', 'cancelled', 'cancelled', 'promoted']);
    assert.deepEqual(await typesOfNotices(applicant), ['declined']);
  }
});
