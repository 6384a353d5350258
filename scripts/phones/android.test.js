// What the Android project must say, where a slip would show only on a phone.
import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import plugins from 'expo/config-plugins.js';
import {fromRoot, listFiles} from '../lib/paths.js';
import {phoneSettings} from '../lib/phoneSettings.js';
import {APP_ID, read} from './support.js';

const MAIN = fromRoot('app/android/app/src/main');
const readXml = file => plugins.XML.readXMLAsync({path: path.resolve(MAIN, file)});
const named = elements => elements.map(({$}) => $['android:name']);

const {manifest} = await readXml('AndroidManifest.xml');
const [application] = manifest.application;
const rootGradle = read('app/android/build.gradle');
const appGradle = read('app/android/app/build.gradle');

test('the app has its id', () => {
  assert.ok(appGradle.includes(`applicationId '${APP_ID}'`));
  assert.ok(existsSync(path.join(MAIN, 'java', ...APP_ID.split('.'), 'MainActivity.kt')));
});

test('it asks for location, the network, notifications and haptics, and nothing else', () => {
  const asked = named(manifest['uses-permission'].filter(({$}) => $['tools:node'] !== 'remove'));
  assert.deepEqual(
    asked.map(name => name.replace('android.permission.', '')),
    ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE'],
  );
});

test('it opens plan links, and no other page of their domain', () => {
  const filter = application.activity[0]['intent-filter'].find(({$}) => $?.['android:autoVerify']);
  assert.deepEqual(
    filter.data.map(({$}) => ({...$})),
    [{'android:scheme': 'https', 'android:host': '${LINK_DOMAIN}', 'android:pathPrefix': '/p/'}],
  );
});

test('it can see map apps', () => {
  assert.ok(manifest.queries[0].intent.some(({data}) => data[0].$['android:scheme'] === 'geo'));
});

test('every setting goes through Gradle into the manifest', () => {
  for (const name of Object.keys(phoneSettings('android', {}).values)) {
    assert.ok(appGradle.includes(`["${name}"] = phoneSettings.getProperty("${name}")`), name);
    assert.ok(JSON.stringify(manifest).includes(`\${${name}}`), name);
  }
});

test('tokens reach no backup and no other phone, and a release speaks only https', async () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:usesCleartextTraffic'], undefined);
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = (await readXml('res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
  for (const [{exclude}] of [rules['cloud-backup'], rules['device-transfer']]) {
    const domains = exclude.map(({$}) => $.domain);
    assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref']);
  }
});

test('every resource that is named exists, the notification icon among them', async () => {
  const files = listFiles(path.join(MAIN, 'res'));
  const defined = new Set();
  const used = ['@drawable/ic_notification'];
  for (const file of [...files, path.join(MAIN, 'AndroidManifest.xml')]) {
    defined.add(`@${path.basename(path.dirname(file)).split('-')[0]}/${path.parse(file).name}`);
    if (!file.endsWith('.xml')) continue;
    const xml = await readXml(file);
    for (const type of ['color', 'string', 'style']) {
      for (const {$} of xml.resources?.[type] ?? []) defined.add(`@${type}/${$.name}`);
    }
    // Names that start with abc_ are AppCompat's own.
    used.push(...(JSON.stringify(xml).match(/@\w+\/(?!abc_)\w+/g) ?? []));
  }
  assert.deepEqual(
    used.filter(name => !defined.has(name)),
    [],
  );
});

test('geolocation is compiled against the location library that maps brings', () => {
  const maps = read('node_modules/react-native-maps/android/build.gradle');
  const [, version] = maps.match(/play-services-location:.*'([\d.]+)'/);
  assert.ok(rootGradle.includes(`playServicesLocationVersion = '${version}'`), version);
});

test("Gradle is pointed at Notifee's own repository", () => {
  const [, folder] = rootGradle.match(/\$rootDir\/(.*@notifee.*?)"/);
  assert.ok(existsSync(fromRoot('app/android', folder, 'app/notifee/core/maven-metadata.xml')));
});

test('the fonts are packed, and the icon font is the one that the glyph map describes', () => {
  const [, assets] = appGradle.match(/assets\.srcDir\(file\("(.*)"\)\)/);
  const packed = readFileSync(fromRoot('app/android/app', assets, 'fonts/Ionicons.ttf'));
  const current = readFileSync(
    fromRoot('node_modules/react-native-vector-icons/Fonts/Ionicons.ttf'),
  );
  assert.ok(packed.equals(current), 'Run `npm run artwork`.');
});
