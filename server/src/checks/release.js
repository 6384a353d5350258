import {createRequire} from 'node:module';
import {isOlder} from '#core/versions';
import {fail, pass, skip} from './verdicts.js';

const {version} = createRequire(import.meta.url)('../../../package.json');

export function checkMinAppVersion({minAppVersion}) {
  if (!minAppVersion) return skip('Not set, so no phone app asks to be updated.');
  return isOlder(version, minAppVersion)
    ? fail(`Even this release's app would ask to be updated. Set ${version} or lower.`)
    : pass(`Phone apps older than ${minAppVersion} ask to be updated.`);
}
