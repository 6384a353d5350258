// The steps of a native build that need only Node: finding the native modules and generating their glue.
import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../../server/testing/process.js';
import {listFiles} from '../lib/paths.js';
import {NATIVE_PACKAGES, linkedPackages, read, runTool} from './support.js';

for (const platform of ['android', 'ios']) {
  test(`every package with native code is linked on ${platform}`, () => {
    const linked = linkedPackages(platform);
    assert.ok(NATIVE_PACKAGES.includes('react-native-maps'));
    assert.deepEqual(
      NATIVE_PACKAGES.filter(name => !linked.includes(name)),
      [],
    );
  });
}

test('codegen writes the glue of every package that does not ship its own', t => {
  const folder = scratchFolder(t);
  runTool(
    'react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    '.',
    '-t',
    'all',
    '-o',
    folder,
  );

  const specs = NATIVE_PACKAGES.map(
    name => JSON.parse(read(`node_modules/${name}/package.json`)).codegenConfig,
  ).filter(config => config && !config.includesGeneratedCode);
  const written = listFiles(folder).map(file => path.basename(file));
  assert.ok(specs.length > 0);
  for (const {name} of specs) {
    assert.ok(written.includes(`${name}-generated.cpp`), `${name} for Android`);
    assert.ok(written.includes(`${name}-generated.mm`), `${name} for iOS`);
  }
});
