// Prints the settings of app/.env that a native build needs, for `android` or `ios`, as lines
// that are both Java properties and an xcconfig. Gradle and the Podfile run it, and Gradle and
// Xcode run it with `--release` before they bundle a release.
import {existsSync} from 'node:fs';
import {fromRoot} from './lib/paths.js';
import {phoneSettings} from './lib/phoneSettings.js';

const release = process.argv.includes('--release');
const mode = release ? 'production' : 'development';

// As in Metro, a variable of the environment wins, and then the first of these files that has it.
const files = [`.env.${mode}.local`, '.env.local', `.env.${mode}`, '.env']
  .map(name => `app/${name}`)
  .filter(file => existsSync(fromRoot(file)));
for (const file of files) process.loadEnvFile(fromRoot(file));

const {values, problems} = phoneSettings(process.argv[2], process.env, {release});
if (problems.length > 0) {
  // Xcode lists a line that starts with "error:" as the reason that the build failed.
  for (const problem of problems) console.error(`error: ${problem}`);
  console.error(`The settings were read from ${['the environment', ...files].join(', then ')}.`);
  console.error('app/.env.example explains each one.');
  process.exit(1);
}
for (const [name, value] of Object.entries(values)) console.log(`${name}=${value}`);
