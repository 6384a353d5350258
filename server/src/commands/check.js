import {checkDatabase, checkModerators} from '../checks/database.js';
import {checkAndroidLinks, checkAppleLinks} from '../checks/linkFiles.js';
import {checkMailLogin, checkSending} from '../checks/mail.js';
import {checkPages} from '../checks/pages.js';
import {checkProxy, checkPublicUrl, checkSecret} from '../checks/publicAddress.js';
import {checkMinAppVersion} from '../checks/release.js';
import {checkTiles} from '../checks/tiles.js';
import {fail, pass, skip} from '../checks/verdicts.js';
import {OperatorError} from '../OperatorError.js';
import {email} from '../settingReaders.js';
import {inspectSettings} from '../settings.js';

const isSet = (key, advice) => settings => (settings[key] ? pass(settings[key]) : fail(advice));

/** Each setting, how it is tried, and the settings that must be right before it can be. */
const CHECKS = [
  ['DATA_DIR', settings => !settings.databaseUrl && checkDatabase(settings), ['DATABASE_URL']],
  ['DATABASE_URL', settings => settings.databaseUrl && checkDatabase(settings)],
  ['SMTP_URL', checkMailLogin, ['HOST']],
  ['MAIL_FROM', checkSending, ['SMTP_URL']],
  ['PUBLIC_URL', checkPublicUrl, ['HOST', 'PORT']],
  ['SECRET', checkSecret, ['DATABASE_URL', 'DATA_DIR', 'PUBLIC_URL']],
  ['TRUST_PROXY', checkProxy, ['SECRET']],
  ['ANDROID_CERT_SHA256', checkAndroidLinks, ['PUBLIC_URL']],
  ['APPLE_TEAM_ID', checkAppleLinks, ['PUBLIC_URL']],
  ['MIN_APP_VERSION', checkMinAppVersion],
  ['MAP_TILES_URL', checkTiles, ['HOST']],
  ['OPERATOR_NAME', isSet('operatorName', 'Set it to who runs this, for the public pages.')],
  ['CONTACT_EMAIL', isSet('contactEmail', 'Set it to an address that people can write to.')],
  ['PAGES_DIR', checkPages],
  ['MODERATOR_EMAILS', checkModerators, ['DATABASE_URL', 'DATA_DIR']],
];

export async function run(typedAddress) {
  const address = typedAddress && email(typedAddress);
  if (typedAddress && !address) throw new OperatorError('ADDRESS must be one email address.');

  const {settings, problems} = inspectSettings(process.env);
  const failed = new Set();
  /** For each setting that failed or had to wait, the one to mend. */
  const causes = {};

  function report(name, {mark, text, setting = name}) {
    console.log(`${mark.padEnd(6)}${setting.padEnd(21)}${text}`);
    if (mark !== 'FAIL') return;
    failed.add(setting);
    causes[name] = setting;
  }

  for (const [name, problem] of Object.entries(problems)) report(name, fail(problem));
  for (const [name, check, needs = []] of CHECKS) {
    if (name in problems) continue;
    causes[name] = needs.map(need => causes[need]).find(Boolean);
    const verdict = causes[name]
      ? skip(`Not tried until ${causes[name]} is mended.`)
      : await check(settings, address);
    if (verdict) report(name, verdict);
  }

  if (failed.size) throw new OperatorError(`\nTo mend: ${[...failed].join(', ')}`);
  console.log('\nNothing failed.');
}
