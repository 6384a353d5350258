import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {deleteAccount} from '../members/deleteAccount.js';

const lineOf = async (user, plan) =>
  (await user.get(`/plans/${plan.id}/attendees`)).items.map(
    ({user: {displayName}, state, position}) => `${displayName} ${position ?? state}`,
  );
const noticesOf = async user => (await user.get('/me/notices')).items.map(({type}) => type);

/** Ana's plan at 2/2: Beto is going, and Cami and Dani are waiting. */
async function fullPlan(t) {
  const server = await startServer(t);
  const [ana, beto, cami, dani] = await makeUsers(server, 'Ana', 'Beto', 'Cami', 'Dani');
  const community = await makeCommunity(ana, [beto, cami, dani]);
  const plan = await makePlan(ana, community, {capacity: 2}, [beto, cami, dani]);
  return {
    ...server,
    ...{ana, beto, cami, dani, community, plan},
    rsvp: `/plans/${plan.id}/rsvp`,
    betoInPlan: `/plans/${plan.id}/attendees/${beto.id}`,
    betoInCommunity: `/communities/${community.id}/members/${beto.id}`,
    membership: `/communities/${community.id}/membership`,
  };
}

const WAYS_OUT = {
  leaves: ({beto, rsvp}) => beto.delete(rsvp),
  'is removed': ({ana, betoInPlan}) => ana.delete(betoInPlan),
  'is banned': ({ana, betoInCommunity}) => ana.put(betoInCommunity, {status: 'banned'}),
  'leaves the community': ({beto, membership}) => beto.delete(membership),
  'deletes the account': ({ctx, beto}) => ctx.transact(tx => deleteAccount(tx, beto.id)),
};

for (const [way, takeOut] of Object.entries(WAYS_OUT)) {
  test(`when the guest ${way}, the first in line is going, with one notice`, async t => {
    const scene = await fullPlan(t);
    const {ana, cami, dani, plan} = scene;
    await takeOut(scene);

    assert.deepEqual(await lineOf(dani, plan), ['Ana going', 'Cami going', 'Dani 1']);
    const {goingCount, waitingCount} = await ana.get(`/plans/${plan.id}`);
    assert.deepEqual([goingCount, waitingCount], [2, 1]);
    assert.deepEqual(await noticesOf(cami), ['promoted']);
    assert.deepEqual(await noticesOf(dani), []);
  });
}

test('someone who left rejoins at the back, and a repeated join keeps its position', async t => {
  const {ana, cami, dani, plan, rsvp} = await fullPlan(t);
  assert.equal((await cami.delete(rsvp)).myRsvp, null);
  assert.equal((await cami.delete(rsvp)).myRsvp, null);
  assert.deepEqual((await cami.post(rsvp)).myRsvp, {state: 'waitlisted', position: 2});
  assert.deepEqual((await dani.post(rsvp)).myRsvp, {state: 'waitlisted', position: 1});
  assert.deepEqual(await lineOf(ana, plan), ['Ana going', 'Beto going', 'Dani 1', 'Cami 2']);
});

test('a raised capacity promotes in order, and it cannot fall below those going', async t => {
  const {ana, dani, plan} = await fullPlan(t);
  const url = `/plans/${plan.id}`;
  await ana.put(url, {capacity: 3});
  assert.deepEqual(await lineOf(ana, plan), ['Ana going', 'Beto going', 'Cami going', 'Dani 1']);
  const {fields} = await ana.refused('invalid_input', 'PUT', url, {capacity: 2});
  assert.deepEqual(fields, {capacity: 'below_going'});
  assert.equal((await ana.put(url, {capacity: null})).goingCount, 4);
  assert.deepEqual(await noticesOf(dani), ['promoted']);
});

test('someone removed is told, and stays out until the organizer allows them', async t => {
  const {ana, beto, cami, plan, rsvp, betoInPlan, membership} = await fullPlan(t);
  await cami.refused('organizer_only', 'DELETE', betoInPlan);
  await ana.delete(betoInPlan);
  await ana.delete(betoInPlan);
  assert.deepEqual(await noticesOf(beto), ['removed']);
  assert.equal((await lineOf(ana, plan)).at(-1), 'Beto removed');

  assert.deepEqual((await beto.delete(rsvp)).myRsvp, {state: 'removed', position: null});
  await beto.delete(membership);
  await beto.refused('removed_from_plan', 'POST', rsvp, {joinCommunity: true});

  await cami.refused('organizer_only', 'POST', `${betoInPlan}/allow`);
  await ana.post(`${betoInPlan}/allow`);
  assert.equal((await beto.post(rsvp, {joinCommunity: true})).myRsvp.position, 2);
});

test('a lifted ban or a return to the community keeps nobody out of a plan', async t => {
  const {ana, beto, cami, rsvp, betoInCommunity, membership} = await fullPlan(t);
  await ana.put(betoInCommunity, {status: 'banned'});
  await beto.refused('banned', 'POST', rsvp);
  assert.deepEqual((await beto.get('/me/calendar')).items, []);
  await ana.put(betoInCommunity, {status: 'active'});
  assert.equal((await beto.post(rsvp, {joinCommunity: true})).myRsvp.position, 2);

  await cami.delete(membership);
  assert.equal((await cami.post(rsvp, {joinCommunity: true})).myRsvp.position, 2);
});

test('the organizer can neither leave nor be removed', async t => {
  const {ana, plan, rsvp} = await fullPlan(t);
  await ana.refused('organizer_must_stay', 'DELETE', rsvp);
  await ana.refused('organizer_must_stay', 'DELETE', `/plans/${plan.id}/attendees/${ana.id}`);
});

test('a finished plan takes no joins, and a ban leaves it as it was', async t => {
  const {ana, beto, cami, clock, plan, rsvp, betoInCommunity} = await fullPlan(t);
  clock.set(plan.endsAt);
  await cami.refused('plan_ended', 'POST', rsvp);
  await beto.refused('plan_ended', 'DELETE', rsvp);
  await ana.put(betoInCommunity, {status: 'banned'});
  assert.deepEqual(await lineOf(ana, plan), ['Ana going', 'Beto going', 'Cami 1', 'Dani 2']);
  assert.equal((await ana.get(`/plans/${plan.id}`)).goingCount, 2);
  assert.deepEqual(await noticesOf(cami), []);
});
