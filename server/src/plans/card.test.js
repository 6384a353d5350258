import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {MAX_MAP_PLANS} from '#core/limits';
import {HOUR, toIso} from '#core/time';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {idsOf} from '../db/idsOf.js';

const AWKWARD = String.raw`"Ñandutí" \n },{"id":' ⚽🧉 \ $1?`;

async function start(t) {
  const server = await startServer(t);
  const [ana] = await makeUsers(server, 'Ana');
  return {...server, ana, community: await makeCommunity(ana)};
}

test('a card gives back its text, coordinates and times exactly', async t => {
  const {ana, community, clock} = await start(t);
  const fields = {
    title: AWKWARD,
    placeName: AWKWARD,
    lat: -25.123456789012344,
    lng: 1e-7,
    startsAt: toIso(clock.now() + HOUR + 1),
    endsAt: toIso(clock.now() + 2 * HOUR + 999),
    capacity: null,
  };
  await makePlan(ana, community, fields);
  const [card] = (await ana.get('/plans')).items;
  assert.deepEqual(card, {...card, ...fields, myRsvp: {state: 'going', position: null}});
});

test('a map that is cut short goes on at its cursor, with no plan lost or repeated', async t => {
  const {ana, community, ctx} = await start(t);
  await makePlan(ana, community, {title: AWKWARD});
  const plan = await ctx.db.selectFrom('plans').selectAll().executeTakeFirst();
  const later = Array.from({length: MAX_MAP_PLANS + 1}, (_, nth) => ({
    ...plan,
    id: randomUUID(),
    clientId: null,
    shareSlug: `slug${nth}`,
    startsAt: plan.startsAt + 1 + nth,
  }));
  await ctx.db.insertInto('plans').values(later.toReversed()).execute();

  const first = await ana.get('/plans');
  const rest = await ana.get(`/plans?cursor=${first.nextCursor}`);
  assert.equal(first.items.length, MAX_MAP_PLANS);
  assert.deepEqual([first.truncated, rest.truncated, rest.nextCursor], [true, false, null]);
  assert.deepEqual(idsOf([...first.items, ...rest.items]), idsOf([plan, ...later]));
});
