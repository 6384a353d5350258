import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../testing/eventually.js';
import {makePlan} from '../../testing/fixtures.js';
import {queueOf, report, say, stageCommunity, WITH_STAFF} from '../../testing/safety.js';
import {startServer} from '../../testing/server.js';
import {findUser} from '../users/records.js';

const stage = async t => stageCommunity(await startServer(t, WITH_STAFF));
const resolve = (user, {id}, action) => user.post(`/reports/${id}/resolve`, {action});
const firstAt = async (user, url) => (await user.get(url)).items[0];

test('dismissing closes every report on the target, and leaves it and other reports alone', async t => {
  const {ana, beto, owner, moderator, community, plan, write} = await stage(t);
  const post = await write(beto, 'Hi');
  const [first, second] = [await report(ana, 'post', post), await report(moderator, 'post', post)];
  const other = await report(ana, 'message', await say(beto, plan, 'Hi'));

  assert.equal((await resolve(owner, first, 'dismiss')).status, 'dismissed');
  assert.deepEqual(
    (await queueOf(owner, community)).map(({id}) => id),
    [other.id],
  );
  await owner.refused('report_closed', 'POST', `/reports/${second.id}/resolve`, {action: 'ban'});
  assert.deepEqual(await firstAt(ana, `/communities/${community.id}/posts`), post);
});

test('of two moderators who act at once, only one does', async t => {
  const {ana, beto, owner, moderator, community, write} = await stage(t);
  const url = `/reports/${(await report(ana, 'post', await write(beto, 'Hi'))).id}/resolve`;
  const [dismissal, removal] = await Promise.all([
    owner.call('POST', url, {action: 'dismiss'}),
    moderator.call('POST', url, {action: 'remove'}),
  ]);

  assert.deepEqual([dismissal.status, removal.status].sort(), [200, 409]);
  const post = await firstAt(ana, `/communities/${community.id}/posts`);
  assert.equal(post.removedByModerator, removal.status === 200);
});

test('removing erases a post, a message in an open chat, and a plan, which is cancelled', async t => {
  const {ana, beto, moderator, community, plan, write} = await stage(t);
  const own = await makePlan(beto, community, {}, [ana]);
  const targets = {post: await write(beto, 'Hi'), message: await say(beto, plan, 'Hi'), plan: own};
  const socket = await ana.connect();
  await socket.emitWithAck('join:plan', {planId: plan.id});
  for (const [type, target] of Object.entries(targets)) {
    const resolved = await resolve(moderator, await report(ana, type, target), 'remove');
    assert.equal(resolved.status, 'actioned');
  }

  const post = await firstAt(ana, `/communities/${community.id}/posts`);
  const message = await firstAt(ana, `/plans/${plan.id}/messages`);
  const {title, status, removedByModerator} = await ana.get(`/plans/${own.id}`);
  assert.deepEqual([post.text, post.removedByModerator], ['', true]);
  assert.deepEqual([message.text, message.removedByModerator], ['', true]);
  assert.deepEqual([title, status, removedByModerator], ['', 'cancelled', true]);
  assert.equal((await socket.hears('message:deleted')).id, message.id);
  assert.equal((await beto.get(`/communities/${community.id}`)).myMembership.status, 'active');
});

test('removing what its author has deleted meanwhile only closes the report', async t => {
  const {ana, beto, owner, plan} = await stage(t);
  const message = await say(beto, plan, 'Hi');
  const filed = await report(ana, 'message', message);
  await beto.delete(`/messages/${message.id}`);

  assert.equal((await resolve(owner, filed, 'remove')).status, 'actioned');
  assert.equal((await firstAt(ana, `/plans/${plan.id}/messages`)).removedByModerator, false);
});

test('a ban also removes what was reported, and its notices do not quote it', async t => {
  const {ana, beto, moderator, community, write} = await stage(t);
  const own = await makePlan(beto, community, {title: 'Something vile'}, [ana]);
  await report(ana, 'post', await write(beto, 'Hi'));
  const socket = await ana.connect();
  await resolve(moderator, await report(ana, 'plan', own), 'ban');

  assert.equal((await beto.get(`/communities/${community.id}`)).myMembership.status, 'banned');
  assert.equal((await ana.get(`/plans/${own.id}`)).removedByModerator, true);
  assert.equal((await socket.hears('notice:new')).title, community.name);
  assert.deepEqual((await queueOf(moderator, community))[0].actions, ['dismiss', 'remove']);
});

test('a ban reaches an author who has left', async t => {
  const {ana, beto, owner, community, write} = await stage(t);
  const filed = await report(ana, 'post', await write(beto, 'Hi'));
  await beto.delete(`/communities/${community.id}/membership`);
  await resolve(owner, filed, 'ban');
  await beto.refused('banned', 'POST', `/communities/${community.id}/membership`);
});

test('a central ban suspends the account, frees its seats and passes its community on', async t => {
  const {ana, beto, owner, moderator, staff, community, plan, ctx} = await stage(t);
  const full = await makePlan(ana, community, {capacity: 2}, [owner, beto]);
  const filed = await report(ana, 'user', owner);
  await report(ana, 'plan', plan);
  const socket = await owner.connect();
  await staff.refused('forbidden', 'POST', `/reports/${filed.id}/resolve`, {action: 'remove'});
  await resolve(staff, filed, 'ban');

  assert.equal((await findUser(ctx, {id: owner.id})).suspendedAt, ctx.now());
  await owner.refused('unauthenticated', 'GET', '/me');
  await eventually(() => socket.disconnected);
  assert.equal((await ana.get(`/communities/${community.id}`)).ownerId, moderator.id);
  assert.equal((await ana.get(`/plans/${plan.id}`)).status, 'cancelled');
  assert.equal((await beto.get(`/plans/${full.id}`)).myRsvp.state, 'going');
  assert.deepEqual((await queueOf(staff))[0].actions, ['dismiss', 'remove']);
});
