// The steps of a native build that need only Node: finding the native modules and generating their glue.
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../../server/testing/process.js';
import {fromRoot, listFiles} from '../lib/paths.js';
import {read, runTool} from './support.js';

const nativePackages = Object.keys(JSON.parse(read('app/package.json')).dependencies).filter(name =>
  existsSync(fromRoot('node_modules', name, 'android')),
);

const autolinking = (command, platform) =>
  JSON.parse(runTool('expo/bin/autolinking', command, '--platform', platform, '--json'));

for (const [platform, expoPlatform] of [
  ['android', 'android'],
  ['ios', 'apple'],
]) {
  test(`every package with native code is linked on ${platform}`, () => {
    const linked = [
      ...Object.keys(autolinking('react-native-config', platform).dependencies),
      ...autolinking('resolve', expoPlatform).modules.map(({packageName}) => packageName),
    ];
    assert.ok(nativePackages.includes('react-native-maps'));
    assert.deepEqual(
      nativePackages.filter(name => !linked.includes(name)),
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

  const specs = nativePackages
    .map(name => JSON.parse(read(`node_modules/${name}/package.json`)).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode);
  const written = listFiles(folder).map(file => path.basename(file));
  assert.ok(specs.length > 0);
  for (const {name} of specs) {
    assert.ok(written.includes(`${name}-generated.cpp`), `${name} for Android`);
    assert.ok(written.includes(`${name}-generated.mm`), `${name} for iOS`);
  }
});
