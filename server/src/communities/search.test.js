import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {makeCommunity} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {idsOf} from '../db/idsOf.js';
import {partsOf, searchableName} from './search.js';

const SEED = 1811;

// So few letters that short parts are common, and so much of one that it passes the index's count.
const letter = fc.constantFrom(...'aaaaaáÁñ%_😀', "'", ' ');
const textOf = (minLength, maxLength) =>
  fc.string({unit: letter, minLength, maxLength, size: 'max'});

test('Discover finds exactly the names that hold every word, after edits too', async t => {
  const ana = await (await startServer(t)).signUp('Ana');
  const [drafts, finals] = [0, 1].map(round =>
    fc.sample(textOf(20, 55), {seed: SEED + round, numRuns: 30}).map((text, at) => `${text}-${at}`),
  );
  const communities = [];
  for (const [at, name] of drafts.entries()) {
    const created = await makeCommunity(ana, [], {name});
    const edit = [{name: finals[at]}, {category: 'food'}, {rules: 'Be kind'}][at % 3];
    communities.push(await ana.put(`/communities/${created.id}`, edit));
  }

  const partOfName = fc
    .tuple(fc.constantFrom(...drafts, ...finals), fc.nat(30), fc.integer({min: 1, max: 25}))
    .map(([name, start, length]) => [...name].slice(start, start + length).join(''));
  const search = fc.oneof(textOf(1, 8), partOfName);
  await fc.assert(
    fc.asyncProperty(search, fc.constantFrom(null, 'sports', 'food'), async (q, category) => {
      const words = partsOf(searchableName(q));
      const expected = communities
        .filter(({name}) => words.every(word => searchableName(name).includes(word)))
        .filter(community => !category || community.category === category);
      const query = category ? {q, category} : {q};
      const {items} = await ana.get('/communities', undefined, {query});
      assert.deepEqual(idsOf(items).sort(), idsOf(expected).sort());
    }),
    {
      seed: SEED,
      numRuns: 150,
      examples: [
        ['a', null],
        ["'", null],
      ],
    },
  );
});
