import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../testing/eventually.js';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {uploadImage} from '../../testing/images.js';
import {ANA, mistyped, PASSWORD, PROFILE, startRegistration} from '../../testing/registration.js';
import {report, say, stageCommunity, WITH_STAFF} from '../../testing/safety.js';
import {startServer} from '../../testing/server.js';
import {connectSocket} from '../../testing/socket.js';
import {deleteAccount} from './deleteAccount.js';

async function start(t) {
  const server = await startRegistration(t);
  const ana = await server.register();
  await ana.put('/me', PROFILE);
  return {...server, ana};
}

test('deleting needs proof, and leaves nothing to sign in to', async t => {
  const {ana, url, visitor, signIn, askCode, verify} = await start(t);
  const photoUrl = await uploadImage(ana);
  const tablet = await signIn();
  const socket = await connectSocket(t, url, tablet.accessToken);
  const earlier = await askCode(ANA);
  const proof = await askCode(ANA, 'proof');

  await ana.refused('invalid_input', 'DELETE', '/me');
  await ana.refused('wrong_code', 'DELETE', '/me', mistyped(proof));
  assert.equal((await ana.call('DELETE', '/me', proof)).status, 204);

  await eventually(() => socket.disconnected);
  await tablet.refused('unauthenticated', 'GET', '/me');
  const {refreshToken} = tablet;
  await visitor.refused('unauthenticated', 'POST', '/auth/refresh', {refreshToken});
  await visitor.refused('wrong_credentials', 'POST', '/auth/signin', {
    email: ANA,
    password: PASSWORD,
  });
  await visitor.refused('code_expired', 'POST', '/auth/code/verify', earlier);
  await visitor.refused('not_found', 'GET', photoUrl);

  const again = await verify(await askCode(ANA));
  assert.deepEqual([again.created, again.user.hasProfile], [true, false]);
});

test('deleting frees seats, cancels plans and passes communities on', async t => {
  const {ana, ...server} = await start(t);
  const [beto, caro] = await makeUsers(server, 'Beto', 'Caro');
  const inherited = await makeCommunity(ana, [beto, caro], {coverUrl: await uploadImage(ana)});
  await ana.put(`/communities/${inherited.id}/members/${beto.id}`, {role: 'moderator'});
  const orphaned = await makeCommunity(ana, [caro]);
  const attended = await makePlan(beto, inherited, {capacity: 2}, [ana, caro]);
  const organized = await makePlan(ana, inherited, {}, [beto]);

  await ana.delete('/me', {password: PASSWORD});

  const {ownerId, memberCount, coverUrl} = await caro.get(`/communities/${inherited.id}`);
  assert.deepEqual([ownerId, memberCount, coverUrl], [beto.id, 2, inherited.coverUrl]);
  await server.visitor.get(coverUrl);
  await caro.refused('community_not_found', 'GET', `/communities/${orphaned.id}`);
  const {goingCount, myRsvp} = await caro.get(`/plans/${attended.id}`);
  assert.deepEqual([goingCount, myRsvp.state], [2, 'going']);
  const {status, organizer} = await beto.get(`/plans/${organized.id}`);
  assert.deepEqual([status, organizer], ['cancelled', null]);
  for (const {email} of [beto, caro]) {
    assert.match((await server.mailbox.next(email)).text, /Fútbol 5/);
  }
});

test('joins that race the deletion leave every count true', async t => {
  const {ana, askCode, ...server} = await start(t);
  const [beto] = await makeUsers(server, 'Beto');
  const communities = await Promise.all([1, 2, 3, 4].map(() => makeCommunity(beto)));
  const plans = await Promise.all(communities.map(community => makePlan(beto, community)));
  const proof = await askCode(ANA, 'proof');

  const [, ...joins] = await Promise.all([
    ana.delete('/me', proof),
    ...plans.map(({id}) => ana.call('POST', `/plans/${id}/rsvp`, {joinCommunity: true})),
  ]);
  for (const {status} of joins) assert.ok(status < 500);
  for (const {id, communityId} of plans) {
    assert.equal((await beto.get(`/plans/${id}`)).goingCount, 1);
    assert.equal((await beto.get(`/communities/${communityId}`)).memberCount, 1);
  }
});

test("no table holds a deleted person's name or address", async t => {
  const {ctx, ana, beto, owner, community, plan, write} = await stageCommunity(
    await startServer(t, WITH_STAFF),
  );
  await ctx.courier.stop();
  const name = 'Eustaquio';
  await beto.patch('/me', {displayName: name}, {headers: {'idempotency-key': 'k'.repeat(20)}});
  await beto.post('/auth/code/request', {email: beto.email});
  await beto.post(`/plans/${plan.id}/rsvp`);
  await makePlan(beto, community, {}, [ana]);
  await report(ana, 'user', beto, {sourceType: 'community', sourceId: community.id});
  const closed = await report(ana, 'post', await write(beto, `Soy ${name}`));
  await owner.post(`/reports/${closed.id}/resolve`, {action: 'dismiss'});

  async function tablesNamingThem() {
    const found = [];
    for (const {name: table} of await ctx.db.introspection.getTables()) {
      const rows = await ctx.db.selectFrom(table).selectAll().execute();
      const text = rows.flatMap(Object.values).join().toLowerCase();
      if (text.includes(name.toLowerCase()) || text.includes(beto.email)) found.push(table);
    }
    return found.sort();
  }

  assert.deepEqual(await tablesNamingThem(), ['attempts', 'outbox', 'posts', 'reports', 'users']);
  await ctx.transact(tx => deleteAccount(tx, beto.id));
  assert.deepEqual(await tablesNamingThem(), []);
});

test('the messages of someone blocked stay hidden after they delete their account', async t => {
  const {ctx, ana, beto, owner, plan} = await stageCommunity(await startServer(t));
  await say(beto, plan, 'Hola');
  await ana.put(`/me/blocks/${beto.id}`);
  await ctx.transact(tx => deleteAccount(tx, beto.id));
  const countFor = async user => (await user.get(`/plans/${plan.id}/messages`)).items.length;
  assert.deepEqual([await countFor(ana), await countFor(owner)], [0, 1]);
});
