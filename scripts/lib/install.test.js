import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {cpSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../../server/testing/process.js';
import {missingPackages} from './install.js';
import {ROOT} from './paths.js';

test('a package is missing when it is absent or at another version, unless it is optional', t => {
  const root = scratchFolder(t);
  const packages = {
    '': {version: '0.1.0'},
    'node_modules/current': {version: '1.0.0'},
    'node_modules/workspace': {link: true},
    'node_modules/stale': {version: '2.0.0'},
    'node_modules/absent': {version: '1.0.0'},
    'node_modules/for-another-system': {version: '1.0.0', optional: true},
    'node_modules/linter': {version: '1.0.0', dev: true},
  };
  writeFileSync(path.join(root, 'package-lock.json'), JSON.stringify({packages}));
  for (const name of ['current', 'workspace', 'stale']) {
    mkdirSync(path.join(root, 'node_modules', name), {recursive: true});
    writeFileSync(path.join(root, 'node_modules', name, 'package.json'), '{"version": "1.0.0"}');
  }

  const toServe = ['node_modules/stale', 'node_modules/absent'];
  assert.deepEqual(missingPackages(root, {withDev: false}), toServe);
  assert.deepEqual(missingPackages(root, {withDev: true}), [...toServe, 'node_modules/linter']);
});

for (const script of ['scripts/start.js', 'scripts/test.js']) {
  test(`${script} gets as far as installing in a checkout with no packages`, t => {
    const root = scratchFolder(t);
    for (const name of [
      'package.json',
      'package-lock.json',
      'scripts',
      'core',
      'server',
      'e2e/support',
    ]) {
      cpSync(path.join(ROOT, name), path.join(root, name), {recursive: true});
    }
    // There is no npm on this PATH, so the script ends where it would install.
    const options = {cwd: root, env: {PATH: root}, encoding: 'utf8'};
    assert.match(spawnSync(process.execPath, [script], options).stderr, /^Installing packages/);
  });
}
