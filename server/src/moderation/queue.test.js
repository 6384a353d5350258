import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, MINUTE} from '#core/time';
import {makeCommunity} from '../../testing/fixtures.js';
import {queueOf, report, say, stageCommunity, WITH_STAFF} from '../../testing/safety.js';
import {startServer} from '../../testing/server.js';
import {deleteAccount} from '../members/deleteAccount.js';
import {purgeExpiredReports} from './resolving.js';

const stage = async t => stageCommunity(await startServer(t, WITH_STAFF));
const idsIn = async (...queue) => (await queueOf(...queue)).map(({id}) => id);
const dismissing = ({id}) => ['POST', `/reports/${id}/resolve`, {action: 'dismiss'}];

test("a community's queue holds its own reports, oldest first, in pages", async t => {
  const {ana, beto, owner, staff, community, write, clock} = await stage(t);
  const filed = [];
  for (const text of ['one', 'two', 'three']) {
    clock.advance(MINUTE);
    filed.push((await report(ana, 'post', await write(beto, text))).id);
  }

  const url = `/reports?communityId=${community.id}&limit=2`;
  const first = await owner.get(url);
  const second = await owner.get(`${url}&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({id}) => id),
    filed,
  );
  assert.deepEqual(await idsIn(ana, await makeCommunity(ana)), []);
  assert.deepEqual(await idsIn(staff), []);
  await ana.refused('admins_only', ...dismissing({id: filed[0]}));
  await staff.refused('admins_only', ...dismissing({id: filed[0]}));
});

test("reports about a person, or a community's admin, are central", async t => {
  const {ana, beto, owner, moderator, staff, community, plan, write} = await stage(t);
  const filed = [
    await report(ana, 'user', beto),
    await report(ana, 'plan', plan),
    await report(ana, 'post', await write(moderator, 'Hi')),
  ];

  assert.deepEqual((await idsIn(staff)).sort(), filed.map(({id}) => id).sort());
  assert.deepEqual(await idsIn(owner, community), []);
  await owner.refused('forbidden', ...dismissing(filed[2]));
  await moderator.refused('forbidden', ...dismissing(filed[1]));
  await owner.refused('not_found', ...dismissing(filed[1]));
});

test('promoting the author moves a report to the central queue', async t => {
  const {ana, beto, owner, staff, community, write, setRole} = await stage(t);
  const filed = await report(ana, 'post', await write(beto, 'Hi'));
  await setRole(beto, 'moderator');

  assert.deepEqual(await idsIn(owner, community), []);
  assert.deepEqual(await idsIn(beto, community), []);
  assert.deepEqual(await idsIn(staff), [filed.id]);
  await owner.refused('forbidden', ...dismissing(filed));
  await beto.refused('not_found', ...dismissing(filed));
});

test('demoting an admin does not hand the reports about them back to the community', async t => {
  const {ana, beto, owner, moderator, staff, community, write, setRole} = await stage(t);
  const post = await write(moderator, 'Hi');
  await report(ana, 'post', post);
  await setRole(moderator, 'member');
  const later = await report(beto, 'post', post);

  assert.deepEqual(await idsIn(owner, community), []);
  assert.equal((await queueOf(staff))[0].reportCount, 2);
  await owner.refused('forbidden', ...dismissing(later));
});

test('a central moderator neither sees nor resolves a report about themselves', async t => {
  const env = {MODERATOR_EMAILS: `${WITH_STAFF.env.MODERATOR_EMAILS},other@example.com`};
  const {ana, staff, signUp} = await stageCommunity(await startServer(t, {env}));
  const other = await signUp('Otto', {email: 'other@example.com'});
  const filed = await report(ana, 'user', staff);

  assert.deepEqual(await idsIn(staff), []);
  await staff.refused('not_found', ...dismissing(filed));
  assert.deepEqual(await idsIn(other), [filed.id]);
});

test("an archived community's reports go to the central queue, which can act on them", async t => {
  const {ana, beto, owner, moderator, staff, plan, setRole, ctx} = await stage(t);
  const filed = await report(ana, 'message', await say(beto, plan, 'Hi'));
  await setRole(moderator, 'member');
  await ctx.transact(tx => deleteAccount(tx, owner.id));

  assert.deepEqual(await idsIn(staff), [filed.id]);
  await staff.post(`/reports/${filed.id}/resolve`, {action: 'remove'});
  assert.equal((await ana.get(`/plans/${plan.id}/messages`)).items[0].removedByModerator, true);
});

test("a report outlives its target, and one on a deleted account's message lasts 30 days", async t => {
  const {clock, ana, beto, owner, staff, community, plan, write, ctx} = await stage(t);
  const post = await write(beto, 'A post');
  await report(ana, 'post', post);
  await report(ana, 'message', await say(beto, plan, 'A message'));
  await report(ana, 'user', beto);
  async function offered() {
    const all = [...(await queueOf(owner, community)), ...(await queueOf(staff))];
    return Object.fromEntries(all.map(item => [item.text, [item.targetGone, ...item.actions]]));
  }

  await beto.delete(`/posts/${post.id}`);
  assert.deepEqual((await offered())['A post'], [true, 'dismiss', 'ban']);

  for (const user of [ana, beto]) await ctx.transact(tx => deleteAccount(tx, user.id));
  assert.deepEqual(await offered(), {
    'A message': [false, 'dismiss', 'remove'],
  });
  clock.advance(30 * DAY);
  await purgeExpiredReports(ctx);
  assert.deepEqual(await offered(), {});
});
