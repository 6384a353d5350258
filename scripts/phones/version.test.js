import assert from 'node:assert/strict';
import {test} from 'node:test';
import {read} from './support.js';

test('the version that MIN_APP_VERSION is held against is the one that the stores show', () => {
  const {version} = JSON.parse(read('app/package.json'));
  const stated = [
    ...read('app/android/app/build.gradle').matchAll(/versionName "(.*)"/g),
    ...read('app/ios/LocalPlans.xcodeproj/project.pbxproj').matchAll(/MARKETING_VERSION = (.*);/g),
  ];
  assert.deepEqual(
    stated.map(([, text]) => text),
    [version, version, version],
  );
});
