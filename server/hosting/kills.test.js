import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {test} from 'node:test';
import {sql} from 'kysely';
import {makeCommunity, makePlan, makeUsers} from '../testing/fixtures.js';
import {ownCluster} from '../testing/ownCluster.js';
import {scratchFolder, startProcess} from '../testing/process.js';
import {withDatabase} from '../testing/withDatabase.js';

const KILLS = 20;
const cluster = ownCluster();

/** One story of writes. `note(table, row)` follows each acknowledgement with what it promised. */
async function writeStory([organizer, leaver, ...guests], socket, note) {
  const community = await makeCommunity(organizer);
  const communityId = community.id;
  note('communities', {id: communityId});
  for (const user of [leaver, ...guests]) {
    await user.post(`/communities/${communityId}/membership`);
    note('memberships', {communityId, userId: user.id, status: 'active'});
  }

  const {id: planId} = await makePlan(organizer, community, {capacity: 2}, [leaver]);
  note('plans', {id: planId});
  for (const guest of guests) {
    await guest.post(`/plans/${planId}/rsvp`);
    note('rsvps', {planId, userId: guest.id});
  }
  await leaver.delete(`/plans/${planId}/rsvp`);
  note('rsvps', {planId, userId: guests[0].id, state: 'going'});
  note('notices', {planId, userId: guests[0].id, type: 'promoted'});

  const draft = {planId, clientId: randomUUID(), text: 'Llego'};
  const {message} = await socket.timeout(30_000).emitWithAck('message:send', draft);
  note('messages', {id: message.id});
}

/** Writes from four clients at once, and kills the server at the `fatal`th acknowledgement. */
async function writeUntilKilled(server, people, fatal) {
  const users = people.map(server.as);
  const socket = await users[0].connect();
  const promised = [];
  let killed;
  function note(table, row) {
    if (promised.push({table, row}) === fatal) killed = server.stop('SIGKILL');
  }

  async function keepWriting() {
    try {
      for (;;) await writeStory(users, socket, note);
    } catch (error) {
      if (!killed || error instanceof assert.AssertionError) throw error;
    }
  }
  await Promise.all([once(socket, 'disconnect'), ...[1, 2, 3, 4].map(keepWriting)]);
  assert.equal(await killed, 'SIGKILL');
  return promised;
}

async function assertCountsAreTrue(db) {
  const rsvps = state =>
    sql`(select count(*) from rsvps where "planId" = plans.id and state = ${state})`;
  const {rows} = await sql`
    select id from plans
    where "goingCount" <> ${rsvps('going')} or "goingCount" not between 1 and capacity
      or ("goingCount" < capacity and ${rsvps('waitlisted')} > 0)
    union all
    select id from communities
    where "memberCount" = 0 or "memberCount" <>
      (select count(*) from memberships where "communityId" = communities.id and status = 'active')
  `.execute(db);
  assert.deepEqual(rows, []);
}

const ENGINES = {SQLite: t => ({DATA_DIR: scratchFolder(t)}), PostgreSQL: cluster.newSettings};

for (const [engine, settingsFor] of Object.entries(ENGINES)) {
  test(`${KILLS} kills in mid-write lose nothing that was acknowledged, on ${engine}`, async t => {
    const env = await settingsFor(t);
    let server = await startProcess(t, {env});
    const people = await makeUsers(server, 'Ana', 'Beto', 'Caro', 'Dani');

    const promised = [];
    for (let kill = 0; kill < KILLS; kill += 1) {
      promised.push(...(await writeUntilKilled(server, people, 5 + kill * 3)));
      server = await startProcess(t, {env});
    }

    assert.ok(promised.some(({table}) => table === 'messages'));
    await withDatabase(env, async db => {
      for (const {table, row} of promised) {
        const query = db.selectFrom(table).selectAll();
        const found = await query.where(eb => eb.and(row)).execute();
        assert.equal(found.length, 1, `${table} lost ${JSON.stringify(row)}`);
      }
      await assertCountsAreTrue(db);
    });
  });
}
