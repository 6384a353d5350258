import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeUsers} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {prepare} from './prepare.js';

const NAMES = ['Ana', 'Beto', `Ka'aguy "g̃" \\ ⚽`];

test("prepare builds once for each shape, and runs with each call's values", async t => {
  const server = await startServer(t);
  await makeUsers(server, ...NAMES);
  let builds = 0;
  const find = prepare((db, {names, except, isBackwards}) => {
    builds += 1;
    return db
      .selectFrom('users')
      .select('displayName')
      .where('displayName', 'in', names)
      .$if(except !== undefined, query => query.where('displayName', '<>', except))
      .orderBy('displayName', isBackwards ? 'desc' : 'asc');
  });
  const namesFor = async values => (await find(server.ctx, values)).map(row => row.displayName);

  assert.deepEqual(await namesFor({names: ['Beto', 'Ana']}), ['Ana', 'Beto']);
  assert.deepEqual(await namesFor({names: [NAMES[2], 'Nobody']}), [NAMES[2]]);
  assert.deepEqual(await namesFor({names: ['Nobody', 'Else']}), []);
  assert.equal(builds, 1);

  assert.deepEqual(await namesFor({names: NAMES, isBackwards: true}), NAMES.toReversed());
  assert.deepEqual(await namesFor({names: NAMES, isBackwards: false}), NAMES);
  assert.deepEqual(await namesFor({names: NAMES, except: 'Ana'}), NAMES.slice(1));
});

test('prepare gives numbers and nulls as they were stored', async t => {
  const {ctx, signUp} = await startServer(t);
  const stored = {homeLat: -25.123456789012344, homeLng: 1e-7, suspendedAt: 2 ** 53 - 1};
  const {id} = await signUp('Ana', stored);
  const read = prepare((db, {userId}) =>
    db
      .selectFrom('users')
      .select([...Object.keys(stored), 'photoUrl'])
      .where('id', '=', userId),
  );
  assert.deepEqual(await read(ctx, {userId: id}), [{...stored, photoUrl: null}]);
});
