// Bundling for phones catches an import that only a browser can follow.
import assert from 'node:assert/strict';
import {existsSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {after, test} from 'node:test';
import {exportApp} from '../lib/expo.js';
import {fromRoot, listFiles} from '../lib/paths.js';
import {read} from './support.js';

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

function exportOf(platform) {
  const [bundle, sourceMap] = listFiles(path.join(folder, '_expo/static/js', platform));
  return {bundle, sources: JSON.parse(readFileSync(sourceMap, 'utf8')).sources};
}

for (const platform of PLATFORMS) {
  const {bundle, sources} = exportOf(platform);

  test(`the ${platform} bundle holds the server's address`, () => {
    assert.ok(readFileSync(bundle).includes(SERVER_URL));
  });

  test(`the ${platform} bundle holds nothing that is meant for browsers`, () => {
    const forBrowsers = /node_modules\/(leaflet|react-dom|react-native-web)\/|app\/src\/.*\.web\./;
    assert.ok(sources.some(source => source.endsWith('App.jsx')));
    assert.deepEqual(
      sources.filter(source => forBrowsers.test(source)),
      [],
    );
  });
}

test("Gradle bundles again when any of the bundle's sources changes", () => {
  const watched = [...read('app/android/app/build.gradle').matchAll(/inputs\.files\((".*")\)/g)]
    .flatMap(([, names]) => JSON.parse(`[${names}]`))
    .map(name => fromRoot('app/android/app', name));
  const watchedByReactNative = /^\/app\/.*\.jsx?$/;
  const files = exportOf('android')
    .sources.filter(source => !watchedByReactNative.test(source))
    .map(source => fromRoot(source.includes('node_modules/') ? 'package-lock.json' : source))
    // The rest are modules that Metro makes up.
    .filter(existsSync);

  assert.ok(files.some(file => file.startsWith(fromRoot('core'))));
  assert.deepEqual(
    files.filter(file => !watched.some(input => file.startsWith(input))),
    [],
  );
});
