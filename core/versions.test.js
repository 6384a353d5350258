import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isOlder} from './versions.js';

test('versions are ordered by their numbers, not as text', () => {
  const inOrder = ['0.2.0', '0.2.9', '0.2.10', '0.9.0', '0.10.0', '1.0.0', '9.99.99', '10.0.0'];
  for (const [at, version] of inOrder.entries()) {
    assert.deepEqual(
      inOrder.filter(other => isOlder(other, version)),
      inOrder.slice(0, at),
    );
  }
});
