import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {HOUR, MINUTE, toIso} from '#core/time';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';

const later = (time, hours) => toIso(Date.parse(time) + hours * HOUR);
const edit = fieldsOf => scene =>
  scene.ana.call('PUT', `/plans/${scene.plan.id}`, fieldsOf(scene.count, scene.plan));

// A refused change is as good a case as any other, so none of these checks its reply.
const CHANGES = {
  join: ({guest, plan}) => guest.call('POST', `/plans/${plan.id}/rsvp`),
  leave: ({guest, plan}) => guest.call('DELETE', `/plans/${plan.id}/rsvp`),
  remove: ({ana, guest, plan}) => ana.call('DELETE', `/plans/${plan.id}/attendees/${guest.id}`),
  allow: ({ana, guest, plan}) => ana.call('POST', `/plans/${plan.id}/attendees/${guest.id}/allow`),
  retitle: edit(count => ({title: `"Ñandutí" ⚽ \\ ${count}`})),
  resize: edit(count => ({capacity: 2 + (count % 3)})),
  postpone: edit((count, {startsAt, endsAt}) => ({
    startsAt: later(startsAt, count),
    endsAt: later(endsAt, count),
  })),
  rename: ({ana, community, count}) =>
    ana.call('PUT', `/communities/${community.id}`, {name: `Peña ${count}`}),
};

async function start(t) {
  const server = await startServer(t);
  const [ana, ...guests] = await makeUsers(server, 'Ana', 'Beto', 'Cami', 'Dani');
  const community = await makeCommunity(ana, guests);
  const plans = [
    await makePlan(ana, community, {capacity: 2}, guests),
    await makePlan(ana, community),
  ];
  return {...server, ana, guests, community, plans};
}

test("after any change, everyone's map has the cards that the community's list has", async t => {
  const {ana, guests, community, plans} = await start(t);
  async function assertMapsAreTrue(when) {
    for (const user of [ana, ...guests]) {
      const {items} = await user.get(`/communities/${community.id}/plans`);
      // By the third reading, only the stamps are read.
      for (let reading = 0; reading < 3; reading++) {
        assert.deepEqual(await user.get('/plans'), {items, truncated: false}, when);
      }
    }
  }

  await assertMapsAreTrue('with two people in line');
  const step = fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat(2), fc.nat(1));
  for (const [count, [name, guest, plan]] of fc.sample(step, {seed: 1811, numRuns: 60}).entries()) {
    await CHANGES[name]({ana, community, count, guest: guests[guest], plan: plans[plan]});
    await assertMapsAreTrue(`after change ${count}: ${name}`);
  }
});

test('kept cards reach nobody who was banned, and none is of a cancelled plan', async t => {
  const {ana, guests, community, plans} = await start(t);
  const [beto, cami] = guests;
  const idsFor = async user => (await user.get('/plans')).items.map(({id}) => id);
  for (const user of [beto, cami, beto, cami]) assert.equal((await idsFor(user)).length, 2);

  await ana.put(`/communities/${community.id}/members/${beto.id}`, {status: 'banned'});
  assert.deepEqual(await idsFor(beto), []);
  await ana.post(`/plans/${plans[1].id}/cancel`);
  assert.deepEqual(await idsFor(cami), [plans[0].id]);
});

test('a card is written once, and let go within five minutes', async t => {
  const {ctx, clock, ana} = await start(t);
  const titles = async () => (await ana.get('/plans')).items.map(({title}) => title);
  const before = await titles();

  await ctx.db.updateTable('plans').set({title: 'Set by hand'}).execute();
  assert.deepEqual(await titles(), before);
  clock.advance(5 * MINUTE);
  assert.deepEqual(await titles(), ['Set by hand', 'Set by hand']);
});
