import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../../server/testing/process.js';

/** Counts a test file in a process of its own, which keeps its failures out of this run. */
function countsOf(t, source) {
  const folder = scratchFolder(t);
  const file = path.join(folder, 'sample.test.mjs');
  writeFileSync(file, `import {test} from 'node:test';\n${source}`);
  const script = `
    const {runNodeTests} = await import(${JSON.stringify(new URL('runners.js', import.meta.url))});
    console.log(JSON.stringify(await runNodeTests([process.argv[1]], {concurrency: 1})));`;
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', script, file], {
    env: {...process.env, NODE_TEST_CONTEXT: undefined},
    encoding: 'utf8',
  });
  return JSON.parse(output.trim().split('\n').at(-1));
}

test('passes and failures are counted', t => {
  const source = "test('a', () => {}); test('b', () => {}); test('c', () => Promise.reject());";
  assert.deepEqual(countsOf(t, source), {passed: 2, failed: 1});
});

test('a file that cannot load is a failure', t => {
  assert.deepEqual(countsOf(t, "import './absent.js';"), {passed: 0, failed: 1});
});
