// What the iOS project must say, where a slip would show only on a phone.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import plist from '@expo/plist';
import plugins from 'expo/config-plugins.js';
import opentype from 'opentype.js';
import sharp from 'sharp';
import {LANGUAGES} from '#core/choices';
import {fromRoot, listFiles} from '../lib/paths.js';
import {APP_ID, APP_VERSION, FONT_FILES, read} from './support.js';

const APP = 'app/ios/LocalPlans';
const readPlist = name => plist.default.parse(read(`${APP}/${name}`));
const unquote = text => text.replace(/^"|"$/g, '');

const info = readPlist('Info.plist');
const {objects} = plugins.IOSConfig.XcodeUtils.getPbxproj(fromRoot('app')).hash.project;
const all = kind => Object.values(objects[kind]).filter(entry => entry.isa);

/** The files that Xcode copies into the app, a translated one once for each language. */
const resources = all('PBXResourcesBuildPhase')[0]
  .files.map(({value}) => objects.PBXBuildFile[value].fileRef)
  .flatMap(id => objects.PBXVariantGroup[id]?.children.map(({value}) => value) ?? [id])
  .map(id => fromRoot('app/ios', unquote(objects.PBXFileReference[id].path)));

test('debug and release have the id, the version, the entitlements and the settings', () => {
  const [, androidBuild] = read('app/android/app/build.gradle').match(/versionCode (\d+)/);
  const configurations = all('XCBuildConfiguration');
  const ofTarget = configurations.filter(({buildSettings}) => buildSettings.INFOPLIST_FILE);
  assert.equal(ofTarget.length, 2);
  for (const {buildSettings} of ofTarget) {
    assert.equal(unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER), APP_ID);
    assert.equal(buildSettings.MARKETING_VERSION, APP_VERSION);
    assert.equal(buildSettings.CURRENT_PROJECT_VERSION, Number(androidBuild));
    assert.equal(buildSettings.CODE_SIGN_ENTITLEMENTS, 'LocalPlans/LocalPlans.entitlements');
  }
  const bases = configurations
    .filter(configuration => !ofTarget.includes(configuration))
    .map(({baseConfigurationReference: id}) => objects.PBXFileReference[id].path);
  assert.deepEqual(bases, ['Settings.xcconfig', 'Settings.xcconfig']);
});

/** The paths in a group, from app/ios, apart from the SDK's files and the build's products. */
function filesUnder(id, folder = '') {
  const entry = objects.PBXGroup[id] ?? objects.PBXVariantGroup[id] ?? objects.PBXFileReference[id];
  if (['BUILT_PRODUCTS_DIR', 'SDKROOT'].includes(entry.sourceTree)) return [];
  const own = path.join(folder, unquote(entry.path ?? ''));
  return entry.children?.flatMap(({value}) => filesUnder(value, own)) ?? [own];
}

test('every file that the project names exists', () => {
  const referenced = filesUnder(all('PBXProject')[0].mainGroup);
  assert.ok(referenced.includes('LocalPlans/AppDelegate.swift'));
  const inSettings = all('XCBuildConfiguration')
    .flatMap(({buildSettings}) => Object.entries(buildSettings))
    .filter(([name]) => /_(ENTITLEMENTS|FILE|HEADER)$/.test(name))
    .map(([, file]) => unquote(file));
  const writtenByPodInstall = /^(Settings\.xcconfig$|Pods\/)/;
  assert.deepEqual(
    [...referenced, ...inSettings].filter(
      file => !writtenByPodInstall.test(file) && !existsSync(fromRoot('app/ios', file)),
    ),
    [],
  );
});

test('every object that the project or its scheme points to exists', () => {
  const ids = Object.values(objects).flatMap(Object.keys);
  const scheme = read(`${APP}.xcodeproj/xcshareddata/xcschemes/LocalPlans.xcscheme`);
  assert.deepEqual(
    `${JSON.stringify(objects)}${scheme}`.match(/\b[\dA-F]{24}\b/g).filter(id => !ids.includes(id)),
    [],
  );
});

test("Xcode's bundling step stops a release with an http server, and says why", () => {
  const {shellScript} = all('PBXShellScriptBuildPhase').find(({name}) => name.includes('Bundle'));
  const build = (configuration, serverUrl) =>
    spawnSync('bash', ['--norc', '-c', JSON.parse(shellScript)], {
      cwd: fromRoot('app/ios'),
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        CONFIGURATION: configuration,
        NODE_BINARY: process.execPath,
        PLATFORM_NAME: 'iphonesimulator',
        PROJECT_DIR: fromRoot('app/ios'),
        SKIP_BUNDLING: '1',
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_PUBLIC_LINK_DOMAIN: 'plans.test',
        GOOGLE_MAPS_IOS_KEY: 'key',
      },
    });

  const {status, stderr} = build('Release', 'http://plans.test');
  assert.equal(status, 1);
  assert.match(stderr, /^error: Set EXPO_PUBLIC_SERVER_URL .* https/);
  assert.equal(build('Release', 'https://plans.test').status, 0);
  assert.equal(build('Debug', 'http://plans.test').status, 0);
});

test('the privacy manifest is in the app, and gives the answers of docs/phones.md', () => {
  assert.ok(resources.includes(fromRoot(APP, 'PrivacyInfo.xcprivacy')));
  const [table] = read('docs/phones.md').match(/^\| What the server gets[^]*?\|\n(?=\n)/m);
  const answers = table
    .trim()
    .split('\n')
    .slice(2)
    .map(row => row.split('|').map(cell => cell.replaceAll(' ', '').toLowerCase()))
    .map(([, , type, , linked]) => [type, linked === 'yes']);

  const KEY = 'NSPrivacyCollectedDataType';
  const {NSPrivacyTracking, [`${KEY}s`]: collected} = readPlist('PrivacyInfo.xcprivacy');
  assert.deepEqual(
    collected.map(data => [data[KEY].replace(KEY, '').toLowerCase(), data[`${KEY}Linked`]]),
    answers,
  );
  assert.equal(NSPrivacyTracking, false);
  for (const data of collected) {
    assert.equal(data[`${KEY}Tracking`], false);
    assert.deepEqual(data[`${KEY}Purposes`], [`${KEY}PurposeAppFunctionality`]);
  }
});

test('every picture in the catalogue exists', () => {
  const catalogues = listFiles(fromRoot(APP, 'Images.xcassets')).filter(f => f.endsWith('.json'));
  for (const catalogue of catalogues) {
    for (const {filename} of JSON.parse(read(path.relative(fromRoot(), catalogue))).images ?? []) {
      assert.ok(existsSync(path.join(path.dirname(catalogue), filename)), filename);
    }
  }
});

test('the icon is as the App Store wants it', async () => {
  const icon = sharp(fromRoot(APP, 'Images.xcassets/AppIcon.appiconset/icon.png'));
  const {width, height, hasAlpha} = await icon.metadata();
  assert.deepEqual({width, height, hasAlpha}, {width: 1024, height: 1024, hasAlpha: false});
});

test('it has a scene, without which it crashes at launch when built by Xcode 27', () => {
  const {UISceneConfigurations} = info.UIApplicationSceneManifest;
  const [{UISceneDelegateClassName}] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
  assert.ok(delegate.includes(`@objc(${UISceneDelegateClassName})`));
  assert.match(
    read(`${APP}/AppDelegate.swift`),
    /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
  );
});

test("Google's map has its key", () => {
  assert.equal(info.GMSApiKey, '$(MAPS_KEY)');
  assert.match(read(`${APP}/AppDelegate.swift`), /"GMSApiKey"[^}]*GMSServices\.provideAPIKey/);
});

test('it claims the link domain', () => {
  const domains = readPlist('LocalPlans.entitlements')['com.apple.developer.associated-domains'];
  assert.deepEqual(domains, ['applinks:$(LINK_DOMAIN)']);
});

test('every permission is explained in every language', () => {
  const permissions = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  assert.ok(permissions.includes('NSLocationWhenInUseUsageDescription'));
  // Never shown, but Apple's upload check finds the call for it in the location library.
  assert.ok(permissions.includes('NSLocationAlwaysAndWhenInUseUsageDescription'));
  assert.ok(permissions.includes('NSPhotoLibraryUsageDescription'));
  for (const language of LANGUAGES) {
    const file = `${APP}/${language}.lproj/InfoPlist.strings`;
    assert.ok(resources.includes(fromRoot(file)), file);
    assert.deepEqual(read(file).match(/^\w+(?= = ".+";$)/gm), permissions);
  }
});

test('every font is listed, copied once, and answers to the name that Android knows it by', () => {
  assert.deepEqual(info.UIAppFonts.toSorted(), FONT_FILES.toSorted());
  for (const name of FONT_FILES) {
    const file = fromRoot('app/assets/fonts', name);
    // The icon font comes with its pod, and a second copy fails the build.
    assert.equal(resources.includes(file), name !== 'Ionicons.ttf', name);
    assert.equal(opentype.loadSync(file).getEnglishName('postScriptName'), path.parse(name).name);
  }
});
