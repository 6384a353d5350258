import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {toIso} from '#core/time';
import {enterChat} from '../../testing/chat.js';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {stageCommunity} from '../../testing/safety.js';
import {startServer} from '../../testing/server.js';
import {deleteAccount} from '../members/deleteAccount.js';
import {removeMessages} from './removing.js';

/** Ana owns the community, Beto organizes the plan, and Caro has not signed up for it. */
async function start(t) {
  const server = await startServer(t);
  const [ana, beto, caro] = await makeUsers(server, 'Ana', 'Beto', 'Caro');
  const community = await makeCommunity(ana, [beto, caro]);
  const plan = await makePlan(beto, community);
  return {...server, ana, beto, caro, community, plan, history: `/plans/${plan.id}/messages`};
}

const textsOf = messages => messages.map(({text}) => text);

/** A socket's events arrive in order, so all that was sent to it is heard once this is answered. */
const drain = ({socket}) => socket.emitWithAck('join:plan', {});

const block = ({db, now}, blocker, blocked) =>
  db
    .insertInto('blocks')
    .values({blockerId: blocker.id, blockedId: blocked.id, createdAt: now()})
    .execute();

test("a message is stored, acknowledged and heard in its own plan's chat only", async t => {
  const {ana, beto, caro, clock, community, plan, history} = await start(t);
  const listener = await enterChat(beto, plan);
  const elsewhere = await enterChat(ana, await makePlan(ana, community));

  const message = await (await enterChat(caro, plan)).say('  Llevo tereré\n<b>y hielo</b> ', 'c1');
  assert.deepEqual(message, {
    id: message.id,
    planId: plan.id,
    authorId: caro.id,
    author: {id: caro.id, displayName: 'Caro', photoUrl: null},
    clientId: 'c1',
    seq: 1,
    revision: 1,
    text: 'Llevo tereré\n<b>y hielo</b>',
    status: 'visible',
    removedByModerator: false,
    createdAt: toIso(clock.now()),
  });
  assert.deepEqual(await listener.socket.hears('message:new'), message);
  assert.deepEqual(await ana.get(history), {items: [message], nextCursor: null, revision: 1});
  await drain(elsewhere);
  assert.deepEqual(elsewhere.socket.heard('message:new'), []);
});

test('text has 1 to 1,000 characters', async t => {
  const {ana, plan} = await start(t);
  const {send, say} = await enterChat(ana, plan);
  await say('🧉'.repeat(1000));
  const refused = {' ': 'required', '\0': 'bad_characters', ['a'.repeat(1001)]: 'too_long'};
  for (const [text, code] of Object.entries(refused)) {
    assert.deepEqual((await send(text)).fields, {text: code});
  }
});

test('a retry gives the stored message, and the same words again make a second', async t => {
  const {ana, beto, plan, history} = await start(t);
  const [phone, tablet] = [await enterChat(ana, plan), await enterChat(ana, plan)];
  const [first, retry] = await Promise.all([phone.say('Voy', 'c1'), tablet.say('Voy', 'c1')]);
  assert.deepEqual(retry, first);

  await phone.say('Voy', 'c2');
  await (await enterChat(beto, plan)).say('Yo también', 'c1');
  assert.deepEqual(textsOf((await ana.get(history)).items), ['Yo también', 'Voy', 'Voy']);
  await drain(phone);
  assert.equal(phone.socket.heard('message:new').length, 3);
});

test("messages sent at once get one order, which keeps each sender's own", async t => {
  const {ana, beto, caro, plan, history} = await start(t);
  const chats = await Promise.all([ana, beto, caro].map(user => enterChat(user, plan)));
  const texts = [...'abcdefgh'];
  await Promise.all(chats.flatMap(({say}) => texts.map(text => say(text))));

  const read = [];
  let cursor = '';
  do {
    const page = await ana.get(`${history}?limit=10${cursor && `&cursor=${cursor}`}`);
    read.unshift(...page.items.reverse());
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(
    read.map(({seq}) => seq),
    Array.from({length: 24}, (_, index) => index + 1),
  );
  assert.deepEqual(textsOf(read.filter(({authorId}) => authorId === caro.id)), texts);
});

for (const [how, finish] of Object.entries({
  ended: ({clock, plan}) => clock.set(plan.endsAt),
  cancelled: ({beto, plan}) => beto.post(`/plans/${plan.id}/cancel`),
})) {
  test(`the chat of a plan that is ${how} is readable, and answers only retries`, async t => {
    const scene = await start(t);
    const {caro, plan, history} = scene;
    const sent = await (await enterChat(caro, plan)).say('Llego tarde', 'c1');
    await finish(scene);

    const {send, say} = await enterChat(caro, plan);
    assert.equal((await send('¿Siguen ahí?')).code, 'chat_archived');
    assert.deepEqual(await say('Llego tarde', 'c1'), sent);
    assert.deepEqual((await caro.get(history)).items, [sent]);
  });
}

test('only active members read, join, send or delete', async t => {
  const {ana, caro, community, plan, history, signUp} = await start(t);
  const {id} = await (await enterChat(caro, plan)).say('Hola');
  await ana.put(`/communities/${community.id}/members/${caro.id}`, {status: 'banned'});

  for (const [code, user] of Object.entries({members_only: await signUp('Dani'), banned: caro})) {
    const socket = await user.connect();
    const draft = {planId: plan.id, clientId: 'c1', text: 'Hola'};
    assert.equal((await socket.emitWithAck('join:plan', draft)).code, code);
    assert.equal((await socket.emitWithAck('message:send', draft)).code, code);
    await user.refused(code, 'GET', history);
    await user.refused(code, 'GET', `${history}/changes?after=0`);
    await user.refused(code, 'DELETE', `/messages/${id}`);
  }
  await ana.refused('plan_not_found', 'GET', `/plans/${randomUUID()}/messages`);
  await ana.refused('not_found', 'DELETE', `/messages/${randomUUID()}`);
});

test('an author or an admin deletes a message, and its text is never sent again', async t => {
  const {ana, beto, caro, plan, history} = await start(t);
  const {socket, say} = await enterChat(caro, plan);
  const [own, rude] = [await say('Uy', 'c1'), await say('Grosería', 'c2')];

  await beto.refused('admins_only', 'DELETE', `/messages/${own.id}`);
  await caro.delete(`/messages/${own.id}`);
  await ana.delete(`/messages/${rude.id}`);
  await ana.delete(`/messages/${own.id}`);

  const erased = [
    {...rude, text: '', status: 'deleted', revision: 4, removedByModerator: true},
    {...own, text: '', status: 'deleted', revision: 3},
  ];
  assert.deepEqual((await beto.get(history)).items, erased);
  assert.deepEqual(await say('Grosería', 'c2'), erased[0]);
  assert.deepEqual(socket.heard('message:deleted'), [
    {id: own.id, planId: plan.id, status: 'deleted', revision: 3, removedByModerator: false},
    {id: rude.id, planId: plan.id, status: 'deleted', revision: 4, removedByModerator: true},
  ]);
});

test('a removal that is rolled back changes nothing and tells nobody', async t => {
  const {ana, ctx, plan, history} = await start(t);
  const chat = await enterChat(ana, plan);
  const message = await chat.say('Hola');
  const failing = ctx.transact(async tx => {
    await removeMessages(tx, message, {byModerator: true});
    throw new Error('Undone');
  });
  await assert.rejects(failing, /Undone/);
  await drain(chat);
  assert.deepEqual(chat.socket.heard('message:deleted'), []);
  assert.deepEqual((await ana.get(history)).items, [message]);
});

test('the changes since a revision hold new messages and deletions, a page at a time', async t => {
  const {ana, beto, plan, history} = await start(t);
  const {say} = await enterChat(beto, plan);
  const m1 = await say('m1');
  const {revision} = await ana.get(history);
  await say('m2');
  await beto.delete(`/messages/${m1.id}`);
  await say('m3');

  const first = await ana.get(`${history}/changes?after=${revision}&limit=2`);
  assert.deepEqual([textsOf(first.items), first.truncated], [['m2', ''], true]);
  const rest = await ana.get(`${history}/changes?after=${first.revision}&limit=2`);
  assert.deepEqual([textsOf(rest.items), rest.truncated, rest.revision], [['m3'], false, 4]);
});

test("a block hides its target's messages from the blocker alone, live and stored", async t => {
  const {ana, beto, caro, ctx, plan, history} = await start(t);
  const [blocker, blocked] = [await enterChat(ana, plan), await enterChat(caro, plan)];
  const earlier = await blocked.say('Antes');
  await block(ctx, ana, caro);
  await blocked.say('Después');
  await caro.delete(`/messages/${earlier.id}`);
  await blocker.say('Hola');

  assert.deepEqual(textsOf(blocker.socket.heard('message:new')), ['Antes', 'Hola']);
  assert.deepEqual(blocker.socket.heard('message:deleted'), []);
  assert.deepEqual(textsOf((await ana.get(history)).items), ['Hola']);
  assert.deepEqual(textsOf((await ana.get(`${history}/changes?after=0`)).items), ['Hola']);
  for (const user of [beto, caro]) assert.equal((await user.get(history)).items.length, 3);
});

test("a blocked user cannot write in the blocker's plan, and is not told why", async t => {
  const {beto, caro, ctx, plan} = await start(t);
  await block(ctx, beto, caro);
  assert.deepEqual(await (await enterChat(caro, plan)).send('Hola'), {
    ok: false,
    code: 'cannot_message',
    message: "This message couldn't be sent.",
  });
});

test("a deleted account's messages stay, unnamed, and can still be removed", async t => {
  const {ana, caro, ctx, plan, history} = await start(t);
  const message = await (await enterChat(caro, plan)).say('Chau');
  await ctx.transact(tx => deleteAccount(tx, caro.id));
  assert.deepEqual((await ana.get(history)).items, [{...message, author: null, authorId: null}]);

  await ana.delete(`/messages/${message.id}`);
  assert.equal((await ana.get(history)).items[0].removedByModerator, true);
});

test('a message that arrives after its sender gave up is not stored', async t => {
  const {clock, ana, plan} = await stageCommunity(await startServer(t));
  const {socket} = await enterChat(ana, plan);
  const draft = {
    planId: plan.id,
    clientId: 'late',
    text: 'Hola',
    expiresAt: toIso(clock.now() - 1),
  };
  assert.equal((await socket.emitWithAck('message:send', draft)).code, 'message_expired');
  assert.deepEqual((await ana.get(`/plans/${plan.id}/messages`)).items, []);
});
