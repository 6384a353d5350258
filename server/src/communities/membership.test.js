import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '#core/time';
import {eventually} from '../../testing/eventually.js';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {rooms} from '../live/createLive.js';
import {banMember} from '../members/administration.js';
import {withdrawEverywhere} from '../members/withdrawEverywhere.js';

const newsOf = async user => (await user.get('/me/notices')).items.map(({type}) => type);

async function start(t, visibility = 'public') {
  const server = await startServer(t);
  const [ana, beto, cami] = await makeUsers(server, 'Ana', 'Beto', 'Cami');
  const community = await makeCommunity(ana, [], {visibility});
  const url = `/communities/${community.id}`;
  function join(user) {
    server.clock.advance(MINUTE);
    return user.post(`${url}/membership`);
  }
  return {
    ...server,
    ...{ana, beto, cami, community, url, join},
    leave: user => user.delete(`${url}/membership`),
    member: user => `${url}/members/${user.id}`,
    roster: async (user, status = 'active') =>
      (await user.get(`${url}/members?status=${status}`)).items.map(
        ({user: {displayName}, role}) => `${displayName} ${role}`,
      ),
  };
}

test('joining and leaving are safe to repeat', async t => {
  const {beto, url, join, leave} = await start(t);
  await Promise.all([join(beto), join(beto)]);
  assert.equal((await beto.get(url)).memberCount, 2);
  await leave(beto);
  const {memberCount, myMembership} = await leave(beto);
  assert.deepEqual([memberCount, myMembership], [1, null]);
  await beto.refused('members_only', 'GET', `${url}/members`);
});

test('a request waits, uncounted, until it is approved or declined', async t => {
  const {ana, beto, cami, url, join, member, roster} = await start(t, 'approval');
  assert.equal((await join(beto)).myMembership.status, 'pending');
  await join(cami);
  assert.equal((await cami.get('/me/communities')).items.length, 1);
  const {memberCount, pendingCount} = await ana.get(url);
  assert.deepEqual([memberCount, pendingCount], [1, 2]);
  assert.deepEqual(await roster(ana, 'pending'), ['Beto member', 'Cami member']);
  await beto.refused('admins_only', 'PUT', member(beto), {status: 'active'});

  await ana.put(member(beto), {status: 'active'});
  await ana.put(member(beto), {status: 'active'});
  await beto.refused('admins_only', 'GET', `${url}/members?status=pending`);
  await ana.refused('not_found', 'DELETE', member(beto));
  await ana.delete(member(cami));
  assert.deepEqual([await newsOf(beto), await newsOf(cami)], [['approved'], ['declined']]);

  await join(cami);
  assert.equal((await ana.put(url, {visibility: 'public'})).memberCount, 3);
});

test('an approval that comes after a ban does not lift it', async t => {
  const {ana, beto, cami, join, member, roster} = await start(t, 'approval');
  await join(beto);
  await join(cami);
  const approval = {status: 'active', seenStatus: 'pending'};
  await ana.put(member(beto), {status: 'banned'});
  await ana.refused('member_changed', 'PUT', member(beto), approval);
  assert.deepEqual(await roster(ana, 'banned'), ['Beto member']);

  await ana.put(member(cami), approval);
  assert.equal((await ana.put(member(cami), approval)).status, 'active');
});

test('a ban cancels their plans, outlasts leaving, and is lifted without a return', async t => {
  const {ana, beto, community, url, join, leave, member, roster} = await start(t);
  await join(beto);
  const plan = await makePlan(beto, community, {}, [ana]);
  await ana.put(member(beto), {status: 'banned'});
  assert.equal((await ana.get(`/plans/${plan.id}`)).status, 'cancelled');
  assert.deepEqual(await newsOf(ana), ['cancelled']);

  assert.equal((await leave(beto)).myMembership.status, 'banned');
  await beto.refused('banned', 'POST', `${url}/membership`);
  await beto.refused('banned', 'GET', `${url}/plans`);
  await beto.refused('banned', 'GET', `/plans/${plan.id}`);
  assert.deepEqual(await roster(ana, 'banned'), ['Beto member']);

  assert.equal((await ana.put(member(beto), {status: 'active'})).status, null);
  assert.equal((await beto.get(url)).memberCount, 1);
  assert.equal((await join(beto)).memberCount, 2);
});

test('a ban reaches someone who has already left', async t => {
  const {ctx, ana, beto, cami, community, url} = await start(t);
  await assert.rejects(banMember(ctx, cami, community.id, beto.id), {code: 'admins_only'});
  await banMember(ctx, ana, community.id, beto.id);
  await beto.refused('banned', 'POST', `${url}/membership`);
  assert.equal((await ana.get(url)).memberCount, 1);
});

test('only the owner changes roles or bans a moderator, and hands over to leave', async t => {
  const {ana, beto, cami, url, join, leave, member, roster} = await start(t);
  for (const user of [beto, cami]) {
    await join(user);
    await ana.put(member(user), {role: 'moderator'});
  }
  await beto.refused('owner_only', 'PUT', member(cami), {status: 'banned'});
  await beto.refused('owner_only', 'PUT', member(beto), {role: 'admin'});
  await beto.refused('forbidden', 'PUT', member(ana), {status: 'banned'});
  await ana.refused('hand_over_first', 'PUT', member(ana), {role: 'member'});
  await ana.refused('hand_over_first', 'DELETE', `${url}/membership`);

  await ana.put(member(cami), {role: 'admin'});
  assert.deepEqual(await roster(ana), ['Ana moderator', 'Beto moderator', 'Cami admin']);
  assert.equal((await leave(ana)).ownerId, cami.id);
});

test('a lone owner who leaves archives the community and frees its name', async t => {
  const {ana, beto, community, url, join, leave} = await start(t, 'approval');
  const plan = await makePlan(ana, community);
  await join(beto);
  assert.equal((await leave(ana)).archived, true);

  assert.deepEqual((await beto.get('/communities')).items, []);
  assert.deepEqual(await newsOf(beto), ['declined']);
  await beto.refused('community_not_found', 'POST', `${url}/membership`);
  await beto.refused('plan_not_found', 'GET', `/plans/by-slug/${plan.shareSlug}`);
  await makeCommunity(beto, [], {name: community.name});
});

test("a withdrawn owner's community goes to the oldest moderator, or is archived", async t => {
  const {ctx, ana, beto, cami, url, join, member, roster} = await start(t);
  for (const user of [cami, beto]) await join(user);
  for (const user of [beto, cami]) await ana.put(member(user), {role: 'moderator'});
  const orphan = await makeCommunity(ana, [beto, cami]);
  const plan = await makePlan(beto, orphan, {capacity: 2}, [ana, cami]);

  await ctx.transact(tx => withdrawEverywhere(tx, ana.id));

  assert.deepEqual(await roster(beto), ['Cami admin', 'Beto moderator']);
  const {ownerId, memberCount} = await beto.get(url);
  assert.deepEqual([ownerId, memberCount], [cami.id, 2]);
  await beto.refused('community_not_found', 'GET', `/communities/${orphan.id}`);
  const {status, goingCount} = await beto.get(`/plans/${plan.id}`);
  assert.deepEqual([status, goingCount], ['cancelled', 2]);
  for (const member of [beto, cami])
    assert.deepEqual(await newsOf(member), ['cancelled', 'archived']);
});

test('an open socket follows its user into a community, and out of it and its chats', async t => {
  const {ctx, ana, beto, community, join, member} = await start(t);
  const socket = await beto.connect();
  await join(beto);
  assert.deepEqual(await socket.hears('membership:changed'), {
    communityId: community.id,
    status: 'active',
  });
  const plan = await makePlan(ana, community);
  await socket.hears('plan:changed', ({planId}) => planId === plan.id);

  const serverSide = ctx.live.io.of('/').sockets.get(socket.id);
  const closed = [rooms.community(community.id), rooms.chat(plan.id)];
  serverSide.join(rooms.chat(plan.id));
  await ana.put(member(beto), {status: 'banned'});
  await eventually(() => closed.every(room => !serverSide.rooms.has(room)));
});
