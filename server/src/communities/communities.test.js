import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, toIso} from '#core/time';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {idsOf} from '../db/idsOf.js';

const namesAt = async (user, url) => (await user.get(url)).items.map(({name}) => name);
const start = async t => makeUsers(await startServer(t), 'Ana', 'Beto', 'Cami');

test('a new community has one member, its creator, who is its admin', async t => {
  const [ana, beto] = await start(t);
  const created = await ana.post('/communities', {name: ' Fútbol  Martes ', category: 'sports'});
  const {pendingCount, reportCount, ...community} = created;
  assert.deepEqual([community.name, community.memberCount, pendingCount], ['Fútbol Martes', 1, 0]);
  assert.deepEqual(community.myMembership, {role: 'admin', status: 'active'});
  assert.deepEqual((await beto.get('/communities')).items, [
    {...community, myMembership: null, nextPlan: null},
  ]);
});

test('names and search ignore case and accents, but a name keeps its ñ', async t => {
  const [ana, beto] = await start(t);
  await makeCommunity(ana, [], {name: 'Fútbol Martes'});
  const other = await makeCommunity(beto, [], {name: "Peña Ka'aguy"});
  for (const name of ['fútbol martes', 'FÚTBOL  MARTES', 'Fu\u0301tbol Martes', 'Futbol Martes']) {
    const refusal = await beto.refused('name_taken', 'POST', '/communities', {
      name,
      category: 'food',
    });
    assert.deepEqual(refusal.fields, {name: 'name_taken'});
    await beto.refused('name_taken', 'PUT', `/communities/${other.id}`, {name});
  }
  const search = q => namesAt(beto, `/communities?q=${encodeURIComponent(q)}`);
  assert.deepEqual(await search('futbol'), ['Fútbol Martes']);
  assert.deepEqual(await search('kaaguy PENA'), ["Peña Ka'aguy"]);
  assert.deepEqual(await search('%'), []);

  await makeCommunity(ana, [], {name: "Pena Ka'aguy"});
  assert.equal(
    (await beto.put(`/communities/${other.id}`, {name: "PEÑA KA'AGUY"})).name,
    "PEÑA KA'AGUY",
  );
});

test('of several who claim a name at once, one gets it', async t => {
  const body = {name: 'Tereré', category: 'food'};
  const replies = await Promise.all(
    (await start(t)).map(user => user.call('POST', '/communities', body)),
  );
  assert.deepEqual(replies.map(({status}) => status).sort(), [201, 409, 409]);
});

test('Discover is largest first, by category and in pages', async t => {
  const [ana, beto, cami] = await start(t);
  await makeCommunity(ana, [], {name: 'One'});
  await makeCommunity(ana, [beto, cami], {name: 'Three'});
  await makeCommunity(ana, [beto], {name: 'Two', category: 'music'});
  const {nextCursor} = await ana.get('/communities?limit=1');
  assert.deepEqual(await namesAt(ana, `/communities?cursor=${nextCursor}`), ['Two', 'One']);
  assert.deepEqual(await namesAt(ana, '/communities?category=sports'), ['Three', 'One']);
  assert.deepEqual(await namesAt(cami, '/me/communities'), ['Three']);
});

test('only admins edit, what is left out stays, and a cover must be an own upload', async t => {
  const [ana, beto] = await start(t);
  const community = await makeCommunity(ana, [beto], {
    rules: 'Sin botines',
    visibility: 'approval',
  });
  const url = `/communities/${community.id}`;
  await beto.refused('admins_only', 'PUT', url, {rules: ''});
  assert.deepEqual(await ana.put(url, {description: 'Hola'}), {...community, description: 'Hola'});
  const {fields} = await ana.refused('invalid_input', 'PUT', url, {
    coverUrl: `/uploads/${'a'.repeat(22)}.webp`,
  });
  assert.deepEqual(fields, {coverUrl: 'unknown_upload'});
});

test('a name that only looks different is taken, and punctuation alone is no name', async t => {
  const ana = await (await startServer(t)).signUp('Ana');
  const creating = name => ['POST', '/communities', {name, category: 'sports'}];
  const {id} = await makeCommunity(ana, [], {name: 'Fútbol Martes'});
  for (const name of [
    'Fútbol M\u0430rtes',
    'Fútbol \u041cartes',
    'Fútbol Martes.',
    '¡Fútbol-Martes!',
  ]) {
    await ana.refused('name_taken', ...creating(name));
  }
  for (const name of ['Футбол', 'Club C#', 'Club C++']) await makeCommunity(ana, [], {name});
  await ana.refused('name_taken', ...creating('ФУТБОЛ'));
  await ana.refused('invalid_input', ...creating("'''"));

  const {items} = await ana.get('/communities', undefined, {query: {q: 'fútbol, martes'}});
  assert.deepEqual(idsOf(items), [id]);
});

test('a listed community shows its next plan to those who may read it', async t => {
  const server = await startServer(t);
  const [ana, beto] = await makeUsers(server, 'Ana', 'Beto');
  const community = await makeCommunity(ana, [], {visibility: 'approval'});
  const inDays = days =>
    makePlan(ana, community, {startsAt: toIso(server.clock.now() + days * DAY)});
  const [, {id, title, startsAt}, cancelled] = [await inDays(3), await inDays(2), await inDays(1)];
  await ana.post(`/plans/${cancelled.id}/cancel`);
  assert.deepEqual((await ana.get('/communities')).items[0].nextPlan, {id, title, startsAt});
  assert.equal((await beto.get('/communities')).items[0].nextPlan, null);
});

test('members are found by any part of their name, without its accents', async t => {
  const [ana, ...others] = await makeUsers(await startServer(t), 'Ana', 'José Núñez', 'Josefa');
  const {id} = await makeCommunity(ana, others);
  await others[1].patch('/me', {displayName: 'María Ñandutí'});
  const find = async q =>
    (await ana.get(`/communities/${id}/members`, undefined, {query: {q}})).items.map(
      ({user}) => user.displayName,
    );
  assert.deepEqual(
    [await find('nunez JOSE'), await find('anduti'), await find('%')],
    [['José Núñez'], ['María Ñandutí'], []],
  );
});
