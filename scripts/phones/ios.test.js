// What the iOS project must say, where a slip would show only on a phone.
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import plist from '@expo/plist';
import plugins from 'expo/config-plugins.js';
import opentype from 'opentype.js';
import sharp from 'sharp';
import {LANGUAGES} from '#core/choices';
import {fromRoot, listFiles} from '../lib/paths.js';
import {APP_ID, FONT_FILES, read} from './support.js';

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

test('debug and release have the id, the entitlements and the settings', () => {
  const configurations = all('XCBuildConfiguration');
  const ofTarget = configurations.filter(({buildSettings}) => buildSettings.INFOPLIST_FILE);
  assert.equal(ofTarget.length, 2);
  for (const {buildSettings} of ofTarget) {
    assert.equal(unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER), APP_ID);
    assert.equal(buildSettings.CODE_SIGN_ENTITLEMENTS, 'LocalPlans/LocalPlans.entitlements');
  }
  const bases = configurations
    .filter(configuration => !ofTarget.includes(configuration))
    .map(({baseConfigurationReference: id}) => objects.PBXFileReference[id].path);
  assert.deepEqual(bases, ['Settings.xcconfig', 'Settings.xcconfig']);
});

test('every resource exists', () => {
  assert.deepEqual(
    resources.filter(file => !existsSync(file)),
    [],
  );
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

test("Google's map has its pod and its key", () => {
  assert.match(read('app/ios/Podfile'), /pod 'react-native-maps\/Google'/);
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
