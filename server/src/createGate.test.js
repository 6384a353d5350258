import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {createGate} from './createGate.js';

test('a gate runs a few jobs at once, in order, and refuses an overlong queue', async () => {
  const pass = createGate({atOnce: 2, waiting: 3});
  const started = [];
  let running = 0;
  async function job(number) {
    started.push([number, (running += 1)]);
    await setImmediate();
    running -= 1;
    if (number === 0) throw new Error('A failure frees its place too');
    return number;
  }

  const outcomes = await Promise.allSettled([0, 1, 2, 3, 4, 5].map(n => pass(() => job(n))));
  assert.deepEqual(
    outcomes.slice(1).map(({value, reason}) => value ?? reason.code),
    [1, 2, 3, 4, 'unavailable'],
  );
  assert.deepEqual(
    started.map(([number]) => number),
    [0, 1, 2, 3, 4],
  );
  assert.equal(Math.max(...started.map(([, together]) => together)), 2);
  assert.equal(await pass(() => job(6)), 6);
});
