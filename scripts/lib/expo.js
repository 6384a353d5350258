import {spawnSync} from 'node:child_process';
import {fromRoot} from './paths.js';

/** Bundles the app into a folder, with no network and regardless of app/.env. */
export function exportApp({platforms, folder, flags = [], env}) {
  const args = [
    'export',
    '--output-dir',
    folder,
    ...platforms.flatMap(name => ['-p', name]),
    ...flags,
  ];
  const {status} = spawnSync(process.execPath, [fromRoot('node_modules/expo/bin/cli'), ...args], {
    cwd: fromRoot('app'),
    // Progress goes to stderr, since `npm pack` reports the packed file on stdout.
    stdio: ['ignore', process.stderr, process.stderr],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...env,
    },
  });
  if (status !== 0) throw new Error(`The ${platforms.join(' and ')} bundle failed: see above.`);
}
