import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {cpSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../server/testing/process.js';
import {ROOT, fromRoot} from './lib/paths.js';

const COMPLETE = {
  EXPO_PUBLIC_SERVER_URL: 'http://192.168.0.7:3000/',
  EXPO_PUBLIC_LINK_DOMAIN: 'planes.example.com.py',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

const printSettings = (platform, changes, {flags = [], root = ROOT} = {}) =>
  spawnSync(process.execPath, [path.join(root, 'scripts/phone-settings.js'), platform, ...flags], {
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
    assert.match(stderr, new RegExp(`^error: Set ${name} in app/.env`));
  });
}

const NEEDS_HTTPS = /^error: Set EXPO_PUBLIC_SERVER_URL .* https address for a release/;

for (const platform of ['android', 'ios']) {
  test(`a release for ${platform} needs an https server`, () => {
    const release = changes => printSettings(platform, changes, {flags: ['--release']});
    const {status, stderr} = release();
    assert.equal(status, 1);
    assert.match(stderr, NEEDS_HTTPS);
    assert.equal(release({EXPO_PUBLIC_SERVER_URL: 'https://example.org'}).status, 0);
  });
}

test('a release is judged by the address that Metro will bundle, from whichever file', t => {
  const root = scratchFolder(t);
  for (const name of ['package.json', 'scripts']) {
    cpSync(fromRoot(name), path.join(root, name), {recursive: true});
  }
  mkdirSync(path.join(root, 'app'));
  const releaseWith = (file, address) => {
    writeFileSync(path.join(root, 'app', file), `EXPO_PUBLIC_SERVER_URL=${address}\n`);
    return printSettings('ios', {EXPO_PUBLIC_SERVER_URL: undefined}, {flags: ['--release'], root});
  };

  assert.equal(releaseWith('.env', 'https://example.org').status, 0);
  const {stderr} = releaseWith('.env.local', 'http://localhost:3000');
  assert.match(stderr, NEEDS_HTTPS);
  assert.match(stderr, /app\/\.env\.local/);
});
