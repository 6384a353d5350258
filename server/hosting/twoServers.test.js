import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MIGRATIONS} from '../src/db/migrate.js';
import {enterChat} from '../testing/chat.js';
import {eventually} from '../testing/eventually.js';
import {makeCommunity, makePlan} from '../testing/fixtures.js';
import {startMailbox} from '../testing/mailbox.js';
import {ownCluster} from '../testing/ownCluster.js';
import {startProcess} from '../testing/process.js';
import {times} from '../testing/registration.js';
import {withDatabase} from '../testing/withDatabase.js';

const cluster = ownCluster();

test('two servers on one PostgreSQL', async t => {
  const env = await cluster.newSettings();
  const mailbox = await startMailbox(t);
  const servers = await Promise.all(times(2, () => startProcess(t, {env, mailbox})));
  const [one, two] = servers;
  const rowsOf = table => withDatabase(env, db => db.selectFrom(table).selectAll().execute());
  const ana = await one.signUp('Ana');

  await t.test('started at once, they migrate once', async () => {
    assert.deepEqual((await rowsOf('kysely_migration')).map(({name}) => name).sort(), MIGRATIONS);
    for (const server of servers) assert.doesNotMatch(server.output(), /"level"/);
  });

  await t.test('map events and chat cross between them, and reach each socket once', async () => {
    const beto = await two.signUp('Beto');
    const onMap = await beto.connect();
    const community = await makeCommunity(ana, [one.as(beto)]);
    await onMap.hears('membership:changed');
    const plan = await eventually(async () => {
      const made = await makePlan(ana, community);
      return onMap.heard('plan:changed').length && made;
    });
    await onMap.hears('plan:changed', ({planId}) => planId === plan.id);

    const chats = [await enterChat(ana, plan), await enterChat(beto, plan)];
    const texts = ['¿Quién lleva la pelota?', '⚽'.repeat(1000)];
    for (const [index, chat] of chats.entries()) await chat.say(texts[index]);
    for (const {socket} of chats) {
      await eventually(() => socket.heard('message:new').length >= 2);
      const heard = socket.heard('message:new').map(({text}) => text);
      assert.deepEqual(heard.sort(), texts);
    }
  });

  await t.test('a race for places stays exact, and no email is sent by both', async () => {
    const guests = await Promise.all(times(16, index => servers[index % 2].signUp('Guest')));
    const plan = await makePlan(ana, await makeCommunity(ana, guests), {capacity: 6});
    const replies = await Promise.all(guests.map(guest => guest.post(`/plans/${plan.id}/rsvp`)));

    const waiting = replies.filter(({myRsvp}) => myRsvp.state === 'waitlisted');
    assert.deepEqual(
      waiting.map(({myRsvp}) => myRsvp.position).sort((a, b) => a - b),
      times(11, index => index + 1),
    );
    assert.equal((await two.as(ana).get(`/plans/${plan.id}`)).goingCount, 6);

    // Each server is woken by its own cancellations, and so both reach for the same emails.
    const community = {id: plan.communityId};
    const others = await Promise.all(times(5, () => makePlan(ana, community, {}, guests)));
    await Promise.all(
      [plan, ...others].map(({id}, index) =>
        servers[index % 2].as(ana).post(`/plans/${id}/cancel`),
      ),
    );
    await eventually(async () => !(await rowsOf('outbox')).length, 120_000);
    for (const {email} of guests) assert.equal(mailbox.received(email).length, 1 + 6);
  });

  /** Asserts that what Ana says and publishes reaches a member on each server, and not `sockets`. */
  async function assertDeaf(sockets, community, plan) {
    const witnesses = await Promise.all(servers.map(server => enterChat(server.as(ana), plan)));
    const {id} = await witnesses[0].say('Sin Caro');
    const next = await makePlan(ana, community);
    for (const {socket} of witnesses) {
      await socket.hears('message:new', message => message.id === id);
      await socket.hears('plan:changed', ({planId}) => planId === next.id);
    }
    for (const socket of sockets) {
      // Its answer follows whatever was sent to it before.
      if (socket.connected) await socket.emitWithAck('unknown');
      assert.deepEqual(socket.heard('message:new'), []);
      assert.ok(!socket.heard('plan:changed').some(({planId}) => planId === next.id));
    }
  }

  async function caroInChat() {
    const caro = await two.signUp('Caro');
    const community = await makeCommunity(ana, [caro]);
    const plan = await makePlan(ana, community);
    const chats = await Promise.all(servers.map(server => enterChat(server.as(caro), plan)));
    return {caro, community, plan, sockets: chats.map(({socket}) => socket)};
  }

  await t.test('a ban evicts on both, and so does signing out', async () => {
    const {caro, community, plan, sockets} = await caroInChat();
    // So many chat rooms that the eviction is too large for NOTIFY.
    for (let made = 0; made < 200; made++) await makePlan(ana, community);
    await ana.put(`/communities/${community.id}/members/${caro.id}`, {status: 'banned'});
    for (const socket of sockets) {
      await eventually(() => socket.disconnected || socket.heard('membership:changed').length);
    }
    await assertDeaf(sockets, community, plan);

    await caro.post('/auth/signout');
    await eventually(() => sockets.every(socket => socket.disconnected));
  });

  await t.test('a ban that was committed but never announced still evicts', async () => {
    const {caro, community, plan, sockets} = await caroInChat();
    const bystander = await two.as(ana).connect();
    await withDatabase(env, db =>
      db.updateTable('memberships').set({status: 'banned'}).where('userId', '=', caro.id).execute(),
    );
    await eventually(() => sockets.every(socket => socket.disconnected), 60_000);
    await assertDeaf([await caro.connect()], community, plan);
    assert.ok(bystander.connected);
  });
});
