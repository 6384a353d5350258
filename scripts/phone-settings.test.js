import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';
import {fromRoot} from './lib/paths.js';

const COMPLETE = {
  EXPO_PUBLIC_SERVER_URL: 'http://192.168.0.7:3000/',
  EXPO_PUBLIC_LINK_DOMAIN: 'planes.example.com.py',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

const printSettings = (platform, changes) =>
  spawnSync(process.execPath, [fromRoot('scripts/phone-settings.js'), platform], {
    env: {...COMPLETE, ...changes},
    encoding: 'utf8',
  });

test("each platform gets the link domain and its own key, and needs no other's", () => {
  assert.equal(
    printSettings('android', {GOOGLE_MAPS_IOS_KEY: ''}).stdout,
    'LINK_DOMAIN=planes.example.com.py\nMAPS_KEY=android-key\n',
  );
  assert.equal(
    printSettings('ios', {GOOGLE_MAPS_ANDROID_KEY: ''}).stdout,
    'LINK_DOMAIN=planes.example.com.py\nMAPS_KEY=ios-key\n',
  );
});

for (const [name, value] of [
  ['EXPO_PUBLIC_SERVER_URL', 'example.org'],
  ['EXPO_PUBLIC_LINK_DOMAIN', 'https://example.org'],
  ['GOOGLE_MAPS_IOS_KEY', ''],
]) {
  test(`${name}=${value} stops the build with the setting's name`, () => {
    const {status, stdout, stderr} = printSettings('ios', {[name]: value});
    assert.deepEqual({status, stdout}, {status: 1, stdout: ''});
    assert.match(stderr, new RegExp(`^Set ${name} in app/.env`));
  });
}
