import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CITIES} from '#core/cities';
import {DAY} from '#core/time';
import {VENUES} from '#core/venues';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {importPlaces, storeBundledPlaces} from './storePlaces.js';

/** Places far enough apart that none is taken for another. */
const spread = (names, city) =>
  names.map((name, index) => ({name, city, lat: -24.5 + index / 100, lng: -56.5}));

async function start(t, imported = []) {
  const server = await startServer(t);
  const ana = await server.signUp('Ana');
  await importPlaces(server.ctx, imported);
  const search = (query, user = ana) => user.get(`/places?${new URLSearchParams(query)}`);
  const names = async (...args) => (await search(...args)).items.map(place => place.name);
  return {...server, ana, search, names};
}

const meetAt = (organizer, community, {name, lat, lng}) =>
  makePlan(organizer, community, {placeName: name, lat, lng});

test('a new installation finds its cities and venues, for signed-in users', async t => {
  const {search, names, visitor} = await start(t);
  assert.deepEqual(await search({q: 'parque de la salud'}), {items: [VENUES[0]], nextCursor: null});

  const {department, ...nemby} = CITIES.find(city => city.name === 'Ñemby');
  assert.deepEqual((await search({q: 'NEM'})).items, [
    {...nemby, city: department, kind: 'city', approximate: true},
  ]);
  assert.equal((await names({q: 'asuncion'}))[0], 'Asunción');
  assert.deepEqual(
    await names({limit: 5}),
    VENUES.slice(0, 5).map(venue => venue.name),
  );
  await visitor.refused('unauthenticated', 'GET', '/places?q=parque');
});

test('a neighbourhood and a doubtful venue are approximate, and an imported place is not', async t => {
  const {search} = await start(t, [{name: 'Yvoty', kind: 'city', lat: -24.5, lng: -56.5}]);
  const first = async q => (await search({q})).items[0];
  for (const q of ['barrio villa morra', 'sajonia', 'plaza italia', 'ñu guasu', 'playa san jose']) {
    assert.equal((await first(q)).approximate, true, q);
  }
  assert.equal((await first('yvoty')).approximate, undefined);
});

test('a pasted location gives its point alone, and a shortened link says what to paste', async t => {
  const {search, names, ana} = await start(t);
  const point = {
    name: '-25.2985, -57.5712',
    city: null,
    kind: 'point',
    lat: -25.2985,
    lng: -57.5712,
  };
  const link = 'https://maps.google.com/?q=-25.2985,-57.5712';
  for (const q of [point.name, link, `Es acá: ${link}&g_ep=${'x'.repeat(1500)}`]) {
    assert.deepEqual(await search({q}), {items: [point], nextCursor: null});
  }
  await ana.refused('link_without_point', 'GET', '/places?q=https://maps.app.goo.gl/Ab12Cd34');
  assert.deepEqual(await names({q: 'parque '.repeat(200)}), []);
  await ana.refused('invalid_input', 'GET', `/places?q=${'x'.repeat(2001)}`);
});

test('words match by their start, in any order, whatever the case and accents', async t => {
  const {names} = await start(t, spread(["Cancha Ka'aguy Porã", 'Cancha Norte'], 'Capiatá'));
  for (const q of ['ka’aguy', 'PORA kaag', 'cancha de la kaaguy', 'kaaguy, capiata']) {
    assert.deepEqual(await names({q}), ["Cancha Ka'aguy Porã"], q);
  }
  assert.deepEqual(await names({q: 'guazú ñu'}), ['Parque Ñu Guasu']);
  assert.deepEqual(await names({q: 'ancha'}), []);
  assert.deepEqual(await names({q: 'kaaguy luque'}), []);
});

test('the whole name comes first, then its start, another word, and last the city', async t => {
  const order = ['Yvoty', 'Yvoty Bar', 'Yvoty Rugby Club', 'Club Yvoty'];
  const imported = [...spread(['Bar'], 'Yvoty'), ...spread(order.toReversed())];
  const {names} = await start(t, imported);
  assert.deepEqual(await names({q: 'yvoty'}), [...order, 'Bar']);
});

test('a good match is found among hundreds of poor ones', async t => {
  const crowd = Array.from({length: 300}, (_, index) => `Cancha ${index}`);
  const wanted = ['Club Yvoty', 'Gran Cancha Zeta'];
  const {names} = await start(t, [...spread(crowd, 'Yvoty'), ...spread(wanted)]);
  assert.equal((await names({q: 'yvoty'}))[0], 'Club Yvoty');
  assert.deepEqual(await names({q: 'cancha z'}), ['Gran Cancha Zeta']);
});

test('% and _ are text, and other punctuation alone finds nothing', async t => {
  const {names} = await start(t, spread(['100% Fútbol', '100 Fuegos', 'Bar_Sur', 'Bar Sur 2']));
  assert.deepEqual(await names({q: '%'}), ['100% Fútbol']);
  assert.deepEqual(await names({q: '100%'}), ['100% Fútbol']);
  assert.deepEqual(await names({q: '_'}), ['Bar_Sur']);
  for (const q of ['par%', 'pl_za', '!', '\\', "'"]) assert.deepEqual(await names({q}), [], q);
});

test('a place that two sources have shows once, and a namesake elsewhere shows too', async t => {
  const [salud] = VENUES;
  const copies = [0.001, 1].map(shift => ({...salud, lat: salud.lat + shift}));
  const {search} = await start(t, copies);
  assert.deepEqual((await search({q: 'salud'})).items, [salud, copies[1]]);
});

test("a member gets the community's own places first, the latest first and once each", async t => {
  const {ana, clock, names} = await start(t);
  const community = await makeCommunity(ana);
  const [home, pitch] = spread(['Quincho de Ña Rosa', 'Cancha del parque']);
  for (const place of [home, pitch, VENUES[1], home]) {
    await meetAt(ana, community, place);
    clock.advance(2 * DAY);
  }

  const communityId = community.id;
  assert.deepEqual(
    await names({communityId, limit: 5}),
    [home, VENUES[1], pitch, VENUES[0], VENUES[2]].map(place => place.name),
  );
  assert.deepEqual(await names({communityId, q: 'rosa na'}), [home.name]);
});

test('the place of a plan that a moderator removed is not offered', async t => {
  const {ctx, ana, names} = await start(t);
  const community = await makeCommunity(ana);
  await meetAt(ana, community, ...spread(['Spam']));
  await ctx.db.updateTable('plans').set({removedByModerator: 1}).execute();
  assert.deepEqual(await names({communityId: community.id, q: 'spam'}), []);
});

test("nobody else, and no other community's search, gets those places", async t => {
  const {ana, names, ...server} = await start(t);
  const [pending, banned, outsider] = await makeUsers(server, 'Pía', 'Beto', 'Oli');
  const community = await makeCommunity(ana, [banned], {visibility: 'approval'});
  const other = await makeCommunity(ana, [outsider]);
  await pending.post(`/communities/${community.id}/membership`);
  await ana.put(`/communities/${community.id}/members/${banned.id}`, {status: 'banned'});
  await meetAt(ana, community, ...spread(['Quincho']));

  const [q, communityId] = ['quincho', community.id];
  assert.deepEqual(await names({q, communityId}), ['Quincho']);
  assert.deepEqual(await names({q, communityId: other.id}), []);
  assert.deepEqual(await names({q}), []);
  for (const user of [pending, banned, outsider]) {
    assert.deepEqual(await names({q, communityId}, user), []);
  }
});

test('pages join up into the whole list', async t => {
  const {ana, search} = await start(t);
  const first = await search({q: 'san', limit: 4});
  const rest = await search({q: 'san', limit: 100, cursor: first.nextCursor});
  assert.deepEqual([...first.items, ...rest.items], (await search({q: 'san', limit: 100})).items);
  assert.equal(rest.nextCursor, null);
  await ana.refused('invalid_input', 'GET', '/places?cursor=-1');
});

test('a restart renews the bundled places and keeps the imported ones', async t => {
  const {ctx, names} = await start(t, spread(['Cancha Yvoty']));
  await ctx.db.updateTable('places').set({name: 'Outdated'}).where('rank', '=', 0).execute();
  await storeBundledPlaces(ctx);
  assert.deepEqual(await names({q: 'salud'}), ['Parque de la Salud']);
  assert.deepEqual(await names({q: 'yvoty'}), ['Cancha Yvoty']);
});

test('importing adds only what is new, and nothing if the database fails partway', async t => {
  const {ctx, names} = await start(t);
  const places = spread(Array.from({length: 120}, (_, index) => `Yvoty ${index}`));
  // SQLite refuses the NaN, and PostgreSQL the NUL.
  const unstorable = {name: 'Bad', kind: '\0', lat: NaN, lng: 1};
  await assert.rejects(importPlaces(ctx, [...places, unstorable]));
  assert.deepEqual(await names({q: 'yvoty'}), []);

  assert.equal(await importPlaces(ctx, [places[0], places[0]]), 1);
  assert.equal(await importPlaces(ctx, places), 119);
  const respelled = places.map(p => ({...p, name: p.name.toUpperCase(), lat: p.lat + 1e-7}));
  assert.equal(await importPlaces(ctx, respelled), 0);
});
