import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {test} from 'node:test';
import {MINUTE} from '#core/time';
import {enterChat} from '../testing/chat.js';
import {eventually} from '../testing/eventually.js';
import {makeCommunity, makePlan, makeUsers} from '../testing/fixtures.js';
import {startMailbox} from '../testing/mailbox.js';
import {ownCluster} from '../testing/ownCluster.js';
import {startProcess} from '../testing/process.js';
import {startServer} from '../testing/server.js';

const cluster = ownCluster();

test('with the mail server down, Join and Cancel work and the last word follows', async t => {
  const mailbox = await startMailbox(t);
  const server = await startServer(t, {env: mailbox.env});
  const [ana, beto, caro] = await makeUsers(server, 'Ana', 'Beto', 'Caro');
  const plan = await makePlan(ana, await makeCommunity(ana, [beto, caro]), {capacity: 2}, [beto]);

  await mailbox.stop();
  assert.equal((await caro.post(`/plans/${plan.id}/rsvp`)).myRsvp.state, 'waitlisted');
  await beto.delete(`/plans/${plan.id}/rsvp`);
  assert.equal((await ana.post(`/plans/${plan.id}/cancel`)).status, 'cancelled');
  const outbox = () => server.ctx.db.selectFrom('outbox').selectAll().execute();
  const awaitsRetry = ({tries, claimedUntil}) => tries > 0 && !claimedUntil;
  await eventually(async () => (await outbox()).some(awaitsRetry));

  await mailbox.resume();
  server.clock.advance(MINUTE);
  await eventually(async () => !(await outbox()).length);
  const subjects = mailbox.received(caro.email).map(({subject}) => subject);
  assert.deepEqual(subjects, ['Cancelled: Fútbol 5']);
});

async function assertUnavailable(server, user, plan) {
  await Promise.all([
    server.visitor.refused('unavailable', 'GET', '/health'),
    server.visitor.refused('unavailable', 'POST', '/auth/code/request', {email: user.email}),
    user.refused('unavailable', 'GET', '/plans'),
    user.refused('unavailable', 'POST', `/plans/${plan.id}/rsvp`),
    assert.rejects(user.connect(), ({data}) => data.code === 'unavailable'),
  ]);
}

test('while PostgreSQL restarts the answer is 503, and then all recovers by itself', async t => {
  const env = await cluster.newSettings();
  const [one, two] = [await startProcess(t, {env}), await startProcess(t, {env})];
  const [ana, beto] = [await one.signUp('Ana'), await two.signUp('Beto')];
  const plan = await makePlan(ana, await makeCommunity(ana, [beto]));

  let {socket} = await enterChat(beto, plan);
  // More restarts than the relay's pool has connections, so that a leak would show.
  for (let restart = 0; restart < 4; restart += 1) {
    const statuses = new Set();
    let isAway = false;
    async function keepWriting() {
      for (let turn = 0; !isAway; turn += 1) {
        const {status} = await beto.call(turn % 2 ? 'DELETE' : 'POST', `/plans/${plan.id}/rsvp`);
        statuses.add(status);
      }
    }
    const writers = [1, 2, 3, 4].map(keepWriting);
    await eventually(() => statuses.size);
    cluster.halt();
    await assertUnavailable(two, beto, plan);
    isAway = true;
    await Promise.all(writers);
    assert.deepEqual([...statuses].sort(), [200, 503]);
    // It might miss an eviction now, so it is sent to connect afresh.
    await eventually(() => socket.disconnected);

    cluster.resume();
    const sender = await eventually(() => enterChat(ana, plan));
    ({socket} = await eventually(() => enterChat(beto, plan)));
    const {id} = await sender.say(randomUUID());
    await socket.hears('message:new', message => message.id === id);
    assert.equal((await beto.post(`/plans/${plan.id}/rsvp`)).goingCount, 2);
  }

  cluster.halt();
  assert.deepEqual(await Promise.all([one.stop(), two.stop()]), [0, 0]);
  cluster.resume();
  assert.doesNotMatch(one.output() + two.output(), /"level":50/);
});

/** A link to the cluster that can stop passing bytes without closing, as a broken network does. */
async function startLink(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const clusterPort = url.port;
  const link = {isSilent: false};
  const relay = createServer(near => {
    const far = connect(clusterPort, '127.0.0.1');
    const pass = (from, to) =>
      from
        .on('data', bytes => link.isSilent || to.write(bytes))
        .on('error', () => {})
        .on('close', () => to.destroy());
    pass(near, far);
    pass(far, near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => relay.close());
  url.port = relay.address().port;
  return Object.assign(link, {url: url.href});
}

test('a PostgreSQL that falls silent gives 503 too, never a hang', async t => {
  const env = await cluster.newSettings();
  const link = await startLink(t, env.DATABASE_URL);
  const server = await startProcess(t, {env: {...env, DATABASE_URL: link.url}});
  const ana = await server.signUp('Ana');
  const plan = await makePlan(ana, await makeCommunity(ana));
  await Promise.all([1, 2, 3, 4].map(() => ana.get('/plans')));

  link.isSilent = true;
  await assertUnavailable(server, ana, plan);
  link.isSilent = false;
  await eventually(() => ana.post(`/plans/${plan.id}/cancel`));
});
