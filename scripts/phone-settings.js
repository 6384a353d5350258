// Prints the settings of app/.env that a native build needs, for `android` or `ios`, as lines
// that are both Java properties and an xcconfig. Gradle and the Podfile run it.
import {existsSync} from 'node:fs';
import {fromRoot} from './lib/paths.js';
import {phoneSettings} from './lib/phoneSettings.js';

// As in Metro, a variable of the environment wins over the file.
const file = fromRoot('app/.env');
if (existsSync(file)) process.loadEnvFile(file);

const {values, problems} = phoneSettings(process.argv[2], process.env);
if (problems.length > 0) {
  console.error([...problems, 'app/.env.example explains each setting.'].join('\n'));
  process.exit(1);
}
for (const [name, value] of Object.entries(values)) console.log(`${name}=${value}`);
