import {execFileSync} from 'node:child_process';
import {readFileSync, readdirSync} from 'node:fs';
import {fromRoot} from '../lib/paths.js';

export const APP_ID = 'app.localplans';

export const read = file => readFileSync(fromRoot(file), 'utf8');

export const FONT_FILES = readdirSync(fromRoot('app/assets/fonts')).filter(name =>
  name.endsWith('.ttf'),
);

/** Runs a package's script in the app's folder, as Gradle and CocoaPods do. */
export const runTool = (script, ...args) =>
  execFileSync(process.execPath, [fromRoot('node_modules', script), ...args], {
    cwd: fromRoot('app'),
    encoding: 'utf8',
  });
