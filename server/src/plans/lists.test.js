import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {MAX_MAP_PLANS} from '#core/limits';
import {DAY, HOUR, toIso} from '#core/time';
import {VENUES} from '#core/venues';
import {makeCommunity, makePlan, makeUsers, planBody} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {createPlan} from './publishing.js';

const titlesAt = async (user, url) => (await user.get(url)).items.map(({title}) => title);

async function start(t) {
  const server = await startServer(t);
  const [ana, beto] = await makeUsers(server, 'Ana', 'Beto');
  return {...server, ana, beto, community: await makeCommunity(ana, [beto])};
}

test('the map holds the published plans of my own communities, soonest first', async t => {
  const {ana, beto, community, clock} = await start(t);
  await makePlan(ana, community, {title: 'Later'});
  const sooner = await makePlan(
    ana,
    community,
    {title: 'Sooner', startsAt: toIso(clock.now() + HOUR)},
    [beto],
  );
  await ana.post(`/plans/${(await makePlan(ana, community)).id}/cancel`);
  await makePlan(ana, await makeCommunity(ana));
  const closed = await makeCommunity(ana, [], {visibility: 'approval'});
  await makePlan(ana, closed);
  await beto.post(`/communities/${closed.id}/membership`);

  const {items, truncated} = await beto.get('/plans');
  assert.deepEqual([items.map(({title}) => title), truncated], [['Sooner', 'Later'], false]);
  assert.deepEqual(items[0], {
    ...planBody(community, 0, {title: 'Sooner', startsAt: sooner.startsAt}),
    id: sooner.id,
    version: sooner.version,
    communityName: community.name,
    organizerId: ana.id,
    category: 'sports',
    capacity: null,
    pricePyg: 0,
    status: 'published',
    goingCount: 2,
    myRsvp: {state: 'going', position: null},
  });
  assert.deepEqual(await titlesAt(beto, `/communities/${community.id}/plans`), ['Sooner', 'Later']);
});

test('the map narrows by category and box, across the antimeridian too', async t => {
  const {ana, community} = await start(t);
  await makePlan(ana, community, {title: 'Luque'});
  await makePlan(ana, community, {title: 'Fiji', category: 'travel', lat: -17, lng: 179});
  assert.deepEqual(await titlesAt(ana, '/plans?category=music,travel'), ['Fiji']);
  assert.deepEqual(await titlesAt(ana, '/plans?bbox=-58,-26,-57,-25'), ['Luque']);
  assert.deepEqual(await titlesAt(ana, '/plans?bbox=170,-30,-170,0'), ['Fiji']);
  assert.deepEqual(await titlesAt(ana, '/plans?bbox=-58,-26,-57,-25&category=travel'), []);
});

test('a plan stays on the map while it runs, and goes the moment that it ends', async t => {
  const {ana, beto, community, clock} = await start(t);
  const times = {startsAt: '2027-06-18T16:00:00-03:00', endsAt: '2027-06-20T12:00:00-03:00'};
  const plan = await makePlan(ana, community, {title: 'Campamento', ...times});
  const saturday = '/plans?from=2027-06-19T03:00:00Z&to=2027-06-20T03:00:00Z';

  clock.set('2027-06-19T10:00:00-03:00');
  assert.deepEqual(await titlesAt(beto, saturday), ['Campamento']);
  assert.deepEqual(await titlesAt(beto, `/plans?to=${plan.startsAt}`), []);
  assert.deepEqual(await titlesAt(beto, `/plans?from=${plan.endsAt}`), []);
  clock.set(Date.parse(plan.endsAt) - 1);
  assert.equal((await beto.post(`/plans/${plan.id}/rsvp`)).myRsvp.state, 'going');
  assert.deepEqual(await titlesAt(beto, '/plans'), ['Campamento']);
  clock.advance(1);
  assert.deepEqual(await titlesAt(beto, '/plans'), []);
  assert.equal((await beto.get(`/plans/${plan.id}`)).status, 'ended');
});

test('50 cards compress to under 6 kB, and the map says when it is cut short', async t => {
  const server = await start(t);
  const {ctx, ana, community} = server;
  for (let index = 0; index < 50; index++) {
    const {name, lat, lng} = VENUES[index % VENUES.length];
    const organizer = await server.signUp('Socia');
    const host = await makeCommunity(organizer, [ana], {
      name: `Amigos de ${name}`.slice(0, 50) + index,
    });
    const startsAt = toIso(ctx.now() + (index + 1) * 3 * HOUR);
    await makePlan(organizer, host, {
      title: `Encuentro en ${name}`,
      placeName: name,
      lat,
      lng,
      startsAt,
    });
  }
  const reply = await ana.get('/plans');
  assert.equal(reply.items.length, 50);
  assert.ok(gzipSync(JSON.stringify(reply)).length < 6000);

  await ctx.transact(async tx => {
    for (let count = 50; count <= MAX_MAP_PLANS; count++) {
      await createPlan(tx, ana, planBody(community, ctx.now()));
    }
  });
  const {items, truncated} = await ana.get('/plans');
  assert.deepEqual([items.length, truncated], [MAX_MAP_PLANS, true]);
});

test('the calendar keeps past plans, and cancelled ones for 7 days', async t => {
  const {ana, beto, community, clock, signUp} = await start(t);
  const cami = await signUp('Cami');
  await cami.post(`/communities/${community.id}/membership`);
  const inDays = days => toIso(clock.now() + days * DAY);
  await makePlan(ana, community, {title: 'Going', startsAt: inDays(1)}, [beto]);
  await makePlan(ana, community, {title: 'Waiting', startsAt: inDays(2), capacity: 2}, [
    cami,
    beto,
  ]);
  const cancelled = await makePlan(ana, community, {title: 'Off', startsAt: inDays(20)}, [beto]);
  await beto.delete(`/plans/${(await makePlan(ana, community, {}, [beto])).id}/rsvp`);
  await ana.post(`/plans/${cancelled.id}/cancel`);
  assert.deepEqual(await titlesAt(beto, `/me/calendar?from=${inDays(2)}&to=${inDays(3)}`), [
    'Waiting',
  ]);

  clock.advance(7 * DAY - 1);
  const first = await beto.get('/me/calendar?limit=2');
  const rest = await beto.get(`/me/calendar?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({status, myRsvp}) => `${status} ${myRsvp.state}`),
    ['ended going', 'ended waitlisted', 'cancelled going'],
  );
  clock.advance(1);
  assert.deepEqual(await titlesAt(beto, '/me/calendar'), ['Going', 'Waiting']);
});
