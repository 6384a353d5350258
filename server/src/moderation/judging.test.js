import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity, makePlan} from '../../testing/fixtures.js';
import {noticeTypesOf} from '../../testing/game.js';
import {queueOf, report, say, stageCommunity, WITH_STAFF} from '../../testing/safety.js';
import {startServer} from '../../testing/server.js';
import {authenticate} from '../accounts/accessTokens.js';
import {openSession} from '../accounts/sessions.js';

const stage = async t => stageCommunity(await startServer(t, WITH_STAFF));

test('reports on one target make one item, which those who can act are told of and count', async t => {
  const {owner, moderator, staff, ana, beto, community, plan} = await stage(t);
  const socket = await owner.connect();
  const message = await say(beto, plan, 'Comprá acá');
  await report(ana, 'message', message, {note: 'Otra vez'});
  await report(moderator, 'message', message, {reason: 'other'});

  const [{reportCount, reasons, notes, planTitle}, ...others] = await queueOf(owner, community);
  assert.deepEqual(
    [reportCount, reasons.sort(), notes, planTitle, others],
    [2, ['other', 'spam'], ['Otra vez'], plan.title, []],
  );
  assert.equal((await owner.get(`/communities/${community.id}`)).reportCount, 1);
  assert.deepEqual(await socket.hears('reports:changed'), {communityId: community.id});
  const told = await Promise.all([owner, moderator, staff, ana, beto].map(noticeTypesOf));
  assert.deepEqual(told, [['reported', 'reported'], ['reported'], [], [], []]);
});

test("a person's report shows what it was made from, and never another's words", async t => {
  const {owner, staff, ana, beto, plan} = await stage(t);
  const from = ({id}) => ({sourceType: 'message', sourceId: id});
  await report(ana, 'user', beto, from(await say(beto, plan, 'Sos un desastre')));
  await report(owner, 'user', beto, from(await say(ana, plan, 'Hola')));
  assert.deepEqual((await queueOf(staff))[0].sources, [{type: 'message', text: 'Sos un desastre'}]);
  assert.deepEqual(await noticeTypesOf(staff), ['reported', 'reported']);
});

test("a ban is counted first, and can take down that person's words in that community alone", async t => {
  const {owner, ana, beto, community, plan, write} = await stage(t);
  await makePlan(beto, community, {}, [ana, owner]);
  await beto.post(`/plans/${plan.id}/rsvp`);
  const elsewhere = await makePlan(ana, await makeCommunity(ana, [beto]));
  for (const [user, where] of [
    [beto, plan],
    [ana, plan],
    [beto, plan],
    [beto, elsewhere],
  ])
    await say(user, where, 'Hola');
  await write(beto, 'Vendo');

  const member = `/communities/${community.id}/members/${beto.id}`;
  const {cancelledPlans, peopleInThosePlans, signUps} = await owner.get(`${member}/departure`);
  assert.deepEqual([cancelledPlans, peopleInThosePlans, signUps], [1, 2, 1]);
  await owner.put(member, {status: 'banned', removeContent: true});

  const {items} = await ana.get(`/plans/${plan.id}/messages`);
  assert.deepEqual(
    items.map(({text, revision}) => [text, revision]),
    [
      ['', 5],
      ['Hola', 2],
      ['', 4],
    ],
  );
  assert.equal(
    (await ana.get(`/communities/${community.id}/posts`)).items[0].removedByModerator,
    true,
  );
  assert.equal((await ana.get(`/plans/${elsewhere.id}/messages`)).items[0].text, 'Hola');
  assert.ok((await noticeTypesOf(beto)).includes('banned'));
});

test('a suspension is counted first, listed, and can be lifted', async t => {
  const {ctx, staff, ana, beto} = await stage(t);
  await makePlan(ana, await makeCommunity(beto, [ana]));
  const {id} = await report(ana, 'user', beto);
  const {archivedCommunities, cancelledPlans} = await staff.get(`/reports/${id}/departure`);
  assert.deepEqual([archivedCommunities, cancelledPlans], [1, 1]);

  await staff.post(`/reports/${id}/resolve`, {action: 'ban'});
  assert.equal((await staff.get('/suspensions')).items[0].user.displayName, 'Beto');
  await staff.delete(`/suspensions/${beto.id}`);
  assert.deepEqual((await staff.get('/suspensions')).items, []);
  const {accessToken} = await openSession(ctx, beto.id);
  assert.equal((await authenticate(ctx, accessToken)).id, beto.id);
});

test('an admin who blocks someone can still ask for their posts', async t => {
  const {owner, beto, community, write} = await stage(t);
  await write(beto, 'Vendo');
  await owner.put(`/me/blocks/${beto.id}`);
  const posts = `/communities/${community.id}/posts`;
  assert.deepEqual(await owner.get(posts), {items: [], nextCursor: null, blockedCount: 1});
  assert.equal((await owner.get(`${posts}?withBlocked=true`)).items[0].text, 'Vendo');
});
