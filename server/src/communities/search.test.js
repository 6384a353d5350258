import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {makeCommunity} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {searchableName} from './search.js';

const SEED = 1811;

// So few letters that short parts are common, and so much of one that it passes the index's count.
const letter = fc.constantFrom(...'aaaaaáÁñ%_😀', "'", ' ');
const textOf = (minLength, maxLength) =>
  fc.string({unit: letter, minLength, maxLength, size: 'max'});

test('Discover finds exactly the names that hold every word, after renaming too', async t => {
  const ana = await (await startServer(t)).signUp('Ana');
  const [drafts, finals] = [0, 1].map(round =>
    fc.sample(textOf(20, 55), {seed: SEED + round, numRuns: 30}).map((text, at) => `${text}-${at}`),
  );
  const names = [];
  for (const [at, name] of drafts.entries()) {
    const created = await makeCommunity(ana, [], {name});
    const edit = at % 2 ? {name: finals[at]} : {rules: 'Be kind'};
    names.push((await ana.put(`/communities/${created.id}`, edit)).name);
  }

  const partOfName = fc
    .tuple(fc.constantFrom(...drafts, ...finals), fc.nat(30), fc.integer({min: 1, max: 25}))
    .map(([name, start, length]) => [...name].slice(start, start + length).join(''));
  const search = fc.oneof(textOf(1, 8), partOfName);
  await fc.assert(
    fc.asyncProperty(search, async q => {
      const words = searchableName(q).split(' ');
      const holdsAll = name => words.every(word => searchableName(name).includes(word));
      const {items} = await ana.get('/communities', undefined, {query: {q}});
      assert.deepEqual(items.map(({name}) => name).sort(), names.filter(holdsAll).sort());
    }),
    {seed: SEED, numRuns: 150, examples: [['a'], ["'"]]},
  );
});
