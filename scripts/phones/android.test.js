// What the Android project must say, where a slip would show only on a phone.
import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {inflateRawSync} from 'node:zlib';
import plugins from 'expo/config-plugins.js';
import {fromRoot, listFiles} from '../lib/paths.js';
import {phoneSettings} from '../lib/phoneSettings.js';
import {APP_ID, APP_VERSION, linkedPackages, read} from './support.js';

const MAIN = fromRoot('app/android/app/src/main');
const readXml = file => plugins.XML.readXMLAsync({path: path.resolve(MAIN, file)});
const named = elements => elements.map(({$}) => $['android:name']);

const {manifest} = await readXml('AndroidManifest.xml');
const [application] = manifest.application;
const rootGradle = read('app/android/build.gradle');
const appGradle = read('app/android/app/build.gradle');

test('the app has its id and version', () => {
  assert.ok(appGradle.includes(`versionName "${APP_VERSION}"`), APP_VERSION);
  assert.ok(appGradle.includes(`applicationId '${APP_ID}'`));
  assert.ok(existsSync(path.join(MAIN, 'java', ...APP_ID.split('.'), 'MainActivity.kt')));
});

/** Notifee's core is a zip file, which holds its manifest as deflated text. */
function notifeeCoreManifest() {
  const libs = listFiles(fromRoot('node_modules/@notifee/react-native/android/libs'));
  const zip = readFileSync(libs.find(file => file.endsWith('.aar')));
  const name = 'AndroidManifest.xml';
  const nameAt = zip.indexOf(name);
  const extraLength = zip.readUInt16LE(nameAt - 2);
  return inflateRawSync(zip.subarray(nameAt + name.length + extraLength)).toString();
}

test('with what its libraries add, it asks for these permissions and no others', async () => {
  const texts = linkedPackages('android')
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => existsSync(fromRoot(file)))
    .map(read);
  const libraries = await Promise.all(
    [...texts, notifeeCoreManifest()].map(plugins.XML.parseXMLAsync),
  );
  const entries = [{manifest}, ...libraries].flatMap(xml => xml.manifest['uses-permission'] ?? []);
  const isRemoval = ({$}) => $['tools:node'] === 'remove';
  const asked = new Set(named(entries.filter(entry => !isRemoval(entry))));
  for (const name of named(entries.filter(isRemoval))) asked.delete(name);

  assert.deepEqual([...asked].map(name => name.replace('android.permission.', '')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    // NetInfo's two.
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    // The keychain's two.
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    // For WorkManager, which Notifee starts when notifications are turned on or off.
    'WAKE_LOCK',
  ]);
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

test('the task that bundles a release watches the settings, and checks them first', () => {
  const [, type, block] = appGradle.match(/^tasks\.withType\((.*)\)\.configureEach \{([^]*?)^\}/m);
  const plugin = 'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin';
  assert.ok(existsSync(fromRoot(plugin, `src/main/kotlin/${type.replaceAll('.', '/')}.kt`)), type);
  assert.match(block, /inputs\.files\(.*"\.env\*"/);
  assert.match(block, /inputs\.property\(.*"EXPO_PUBLIC_"/);
  assert.match(block, /doFirst \{ readPhoneSettings\("--release"\) \}/);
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
