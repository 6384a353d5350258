// Bundling for phones catches an import that only a browser can follow.
import assert from 'node:assert/strict';
import {readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {after, test} from 'node:test';
import {exportApp} from '../lib/expo.js';
import {fromRoot, listFiles} from '../lib/paths.js';

const PLATFORMS = ['android', 'ios'];
const SERVER_URL = 'https://bundled.plans.test';
// Hermes' compiler is not published for Linux on Arm.
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const folder = fromRoot('app/.expo/phone-export');
after(() => rmSync(folder, {recursive: true}));
exportApp({
  platforms: PLATFORMS,
  folder,
  flags: ['--source-maps', ...(HAS_COMPILER ? [] : ['--no-bytecode'])],
  env: {EXPO_PUBLIC_SERVER_URL: SERVER_URL, EXPO_PUBLIC_LINK_DOMAIN: 'links.plans.test'},
});

for (const platform of PLATFORMS) {
  const [bundle, sourceMap] = listFiles(path.join(folder, '_expo/static/js', platform));

  test(`the ${platform} bundle holds the server's address`, () => {
    assert.ok(readFileSync(bundle).includes(SERVER_URL));
  });

  test(`the ${platform} bundle holds nothing that is meant for browsers`, () => {
    const {sources} = JSON.parse(readFileSync(sourceMap, 'utf8'));
    const forBrowsers = /node_modules\/(leaflet|react-dom|react-native-web)\/|app\/src\/.*\.web\./;
    assert.ok(sources.some(source => source.endsWith('App.jsx')));
    assert.deepEqual(
      sources.filter(source => forBrowsers.test(source)),
      [],
    );
  });
}
