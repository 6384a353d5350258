import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {fromRoot} from '../lib/paths.js';

export const APP_ID = 'app.localplans';

export const read = file => readFileSync(fromRoot(file), 'utf8');

const appPackage = JSON.parse(read('app/package.json'));

export const APP_VERSION = appPackage.version;

export const NATIVE_PACKAGES = Object.keys(appPackage.dependencies).filter(name =>
  existsSync(fromRoot('node_modules', name, 'android')),
);

export const FONT_FILES = readdirSync(fromRoot('app/assets/fonts')).filter(name =>
  name.endsWith('.ttf'),
);

/** Runs a package's script in the app's folder, as Gradle and CocoaPods do. */
export const runTool = (script, ...args) =>
  execFileSync(process.execPath, [fromRoot('node_modules', script), ...args], {
    cwd: fromRoot('app'),
    encoding: 'utf8',
  });

const autolinking = (command, platform) =>
  JSON.parse(runTool('expo/bin/autolinking', command, '--platform', platform, '--json'));

/** The packages that a native build takes in, those that Expo brings among them. */
export const linkedPackages = platform => [
  ...Object.keys(autolinking('react-native-config', platform).dependencies),
  ...autolinking('resolve', platform === 'ios' ? 'apple' : platform).modules.map(
    ({packageName}) => packageName,
  ),
];
