import {ask} from './ask.js';
import {fail, pass, skip} from './verdicts.js';

async function checkFile(url, values, phones) {
  if (!values.length) return skip(`Not set, so shared links open in the browser on ${phones}.`);
  const {ok, json, outcome} = await ask(url);
  return ok && values.every(value => JSON.stringify(json)?.includes(value))
    ? pass(`${url} names it.`)
    : fail(
        `${url} does not name it (${outcome}). ` +
          'Restart the server with it, and let the proxy pass that path with no redirect.',
      );
}

export const checkAndroidLinks = ({publicUrl, androidCertSha256}) =>
  checkFile(`${publicUrl}/.well-known/assetlinks.json`, androidCertSha256, 'Android');

export const checkAppleLinks = ({publicUrl, appleTeamId}) =>
  checkFile(
    `${publicUrl}/.well-known/apple-app-site-association`,
    appleTeamId ? [appleTeamId] : [],
    'iPhones',
  );
