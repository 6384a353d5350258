import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {makeCommunity, makePlan, makeUsers, planBody} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {deleteAccount} from '../members/deleteAccount.js';
import {lockUser} from '../users/records.js';

const makeCrowd = (server, size) =>
  makeUsers(server, ...Array.from({length: size}, (_, index) => `Socio ${index}`));

async function attendeesOf(user, plan, cursor) {
  const page = await user.get(`/plans/${plan.id}/attendees${cursor ? `?cursor=${cursor}` : ''}`);
  return [
    ...page.items,
    ...(page.nextCursor ? await attendeesOf(user, plan, page.nextCursor) : []),
  ];
}

const idsIn = (attendees, state) =>
  attendees.filter(attendee => attendee.state === state).map(({user}) => user.id);

test('200 members joining a plan of 10 at once leave 10 going and the rest in one order', async t => {
  const server = await startServer(t);
  const [ana, ...crowd] = await makeCrowd(server, 201);
  const plan = await makePlan(ana, await makeCommunity(ana, crowd), {capacity: 10});

  const replies = await Promise.all(crowd.map(user => user.post(`/plans/${plan.id}/rsvp`)));

  const attendees = await attendeesOf(ana, plan);
  assert.equal(idsIn(attendees, 'going').length, 10);
  assert.equal((await ana.get(`/plans/${plan.id}`)).goingCount, 10);
  assert.deepEqual(
    attendees.slice(10).map(({position}) => position),
    Array.from({length: 191}, (_, index) => index + 1),
  );
  for (const [index, {myRsvp}] of replies.entries()) {
    const {state, position} = attendees.find(({user}) => user.id === crowd[index].id);
    assert.deepEqual(myRsvp, {state, position});
  }
});

test('the last seat is given once, though one of its two seekers taps twice', async t => {
  const server = await startServer(t);
  const [ana, a, b, ...guests] = await makeCrowd(server, 11);
  const plan = await makePlan(
    ana,
    await makeCommunity(ana, [a, b, ...guests]),
    {capacity: 10},
    guests,
  );

  await Promise.all([a, b, a].map(user => user.post(`/plans/${plan.id}/rsvp`)));

  const {goingCount, waitingCount} = await ana.get(`/plans/${plan.id}`);
  assert.deepEqual([goingCount, waitingCount], [10, 1]);
});

test('joins racing bans, departures, deletions and edits leave every count true', async t => {
  const server = await startServer(t);
  const {ctx} = server;
  const [ana, ...crowd] = await makeCrowd(server, 25);
  const community = await makeCommunity(ana, crowd);
  const plans = [];
  for (const capacity of [3, 5, 8]) plans.push(await makePlan(ana, community, {capacity}));
  const cancelled = await makePlan(ana, community);

  const ways = [
    user => ana.put(`/communities/${community.id}/members/${user.id}`, {status: 'banned'}),
    user => user.delete(`/communities/${community.id}/membership`),
    user => ctx.transact(tx => deleteAccount(tx, user.id)),
  ];
  const [leavers, stayers] = [crowd.slice(0, 12), crowd.slice(12)];
  const tryJoins = user =>
    [...plans, cancelled].map(({id}) => user.call('POST', `/plans/${id}/rsvp`));
  const replies = await Promise.all([
    ...leavers.flatMap((user, index) => [
      ...tryJoins(user),
      user.call('POST', '/plans', planBody(community, ctx.now())),
      ways[index % ways.length](user).then(() => ({status: 200})),
      ...tryJoins(stayers[index]),
    ]),
    ana.call('POST', `/plans/${cancelled.id}/cancel`),
    ana.call('PUT', `/plans/${plans[0].id}`, {capacity: 6}),
  ]);
  assert.deepEqual(
    replies.filter(({status}) => status >= 500),
    [],
  );

  const expected = [ana, ...stayers.slice(0, 12)].map(({id}) => id).sort();
  for (const plan of plans) {
    const attendees = await attendeesOf(ana, plan);
    const {goingCount, capacity} = await ana.get(`/plans/${plan.id}`);
    assert.deepEqual(attendees.map(({user}) => user.id).sort(), expected);
    assert.deepEqual([goingCount, idsIn(attendees, 'going').length], [capacity, capacity]);
  }
  assert.equal((await ana.get(`/communities/${community.id}`)).memberCount, 13);
  assert.equal((await ana.get('/plans')).items.length, plans.length);
  for (const user of stayers) {
    const {items, latestSeq} = await user.get('/me/notices');
    const hasPlace = (await user.get(`/plans/${cancelled.id}`)).myRsvp !== null;
    assert.equal(items.filter(({type}) => type === 'cancelled').length, hasPlace ? 1 : 0);
    assert.equal(items.length, latestSeq);
  }
});

// SQLite runs one transaction at a time, so this cannot arise there.
if (process.env.TEST_DATABASE_URL) {
  test('a plan can be cancelled while a guest is being deleted', {timeout: 30_000}, async t => {
    const server = await startServer(t);
    const [ana, beto] = await makeCrowd(server, 2);
    const plan = await makePlan(ana, await makeCommunity(ana, [beto]), {}, [beto]);

    await server.ctx.transact(async tx => {
      await lockUser(tx, {id: beto.id});
      await ana.post(`/plans/${plan.id}/cancel`);
      await deleteAccount(tx, beto.id);
    });

    const {status, goingCount} = await ana.get(`/plans/${plan.id}`);
    assert.deepEqual([status, goingCount], ['cancelled', 1]);
  });
}

/** The rules as two lists, to hold the server against. */
function createModel(organizerId, capacity) {
  const model = {going: [organizerId], waitlisted: [], removed: new Set()};
  const isIn = id => model.going.includes(id) || model.waitlisted.includes(id);
  function leave(id) {
    for (const list of ['going', 'waitlisted'])
      model[list] = model[list].filter(other => other !== id);
  }
  const actions = {
    join: id => isIn(id) || model.removed.has(id) || model.waitlisted.push(id),
    leave,
    remove: id => isIn(id) && model.removed.add(id) && leave(id),
    allow: id => model.removed.delete(id),
    resize: (id, size) => (size ?? Infinity) >= model.going.length && (capacity = size),
  };
  model.apply = (action, id, size) => {
    actions[action](id, size);
    model.going.push(...model.waitlisted.splice(0, (capacity ?? Infinity) - model.going.length));
  };
  return model;
}

test('any run of joins, leaves, removals and capacity changes keeps the line true', async t => {
  const server = await startServer(t);
  const [ana, ...guests] = await makeCrowd(server, 7);
  const community = await makeCommunity(ana, guests);
  const step = fc.record({
    action: fc.constantFrom('join', 'join', 'join', 'join', 'leave', 'remove', 'allow', 'resize'),
    guest: fc.nat(guests.length - 1),
    size: fc.option(fc.integer({min: 2, max: 5})),
  });

  const property = fc.asyncProperty(fc.array(step, {minLength: 15, maxLength: 25}), async steps => {
    const plan = await makePlan(ana, community, {capacity: 2});
    const url = `/plans/${plan.id}`;
    const model = createModel(ana.id, 2);
    for (const {action, guest, size} of steps) {
      const user = guests[guest];
      const [caller, ...request] = {
        join: [user, 'POST', `${url}/rsvp`],
        leave: [user, 'DELETE', `${url}/rsvp`],
        remove: [ana, 'DELETE', `${url}/attendees/${user.id}`],
        allow: [ana, 'POST', `${url}/attendees/${user.id}/allow`],
        resize: [ana, 'PUT', url, {capacity: size}],
      }[action];
      assert.ok((await caller.call(...request)).status < 500);
      model.apply(action, user.id, size);

      const attendees = await attendeesOf(ana, plan);
      assert.deepEqual(idsIn(attendees, 'going'), model.going);
      assert.deepEqual(idsIn(attendees, 'waitlisted'), model.waitlisted);
      assert.deepEqual(new Set(idsIn(attendees, 'removed')), model.removed);
      assert.equal((await ana.get(url)).goingCount, model.going.length);
    }
  });
  await fc.assert(property, {seed: 2027, numRuns: 15});
});
