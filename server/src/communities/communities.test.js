import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity, makeUsers} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';

const namesAt = async (user, url) => (await user.get(url)).items.map(({name}) => name);
const start = async t => makeUsers(await startServer(t), 'Ana', 'Beto', 'Cami');

test('a new community has one member, its creator, who is its admin', async t => {
  const [ana, beto] = await start(t);
  const created = await ana.post('/communities', {name: ' Fútbol  Martes ', category: 'sports'});
  const {pendingCount, ...community} = created;
  assert.deepEqual([community.name, community.memberCount, pendingCount], ['Fútbol Martes', 1, 0]);
  assert.deepEqual(community.myMembership, {role: 'admin', status: 'active'});
  assert.deepEqual((await beto.get('/communities')).items, [{...community, myMembership: null}]);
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
