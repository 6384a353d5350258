import {isIPv6} from 'node:net';
import {join, resolve} from 'node:path';
import {VERSION} from '#core/versions';
import {OperatorError} from './OperatorError.js';
import * as read from './settingReaders.js';

const ENCODED = 'with any # / ? @ in the password percent-encoded';

// How each setting is read, and what it must be. No message quotes a value, which may be a secret.
const RULES = {
  HOST: [read.host, 'an IP address or a host name with no port, such as 127.0.0.1'],
  PORT: [read.port, 'a number from 1 to 65535'],
  PUBLIC_URL: [read.origin, 'an address with no path, such as https://plans.example.com'],
  DATA_DIR: [resolve],
  DATABASE_URL: [read.postgresUrl, `like postgres://user:password@host/database, ${ENCODED}`],
  SECRET: [read.matching(/^.{32,}$/), 'at least 32 characters, as from `openssl rand -hex 32`'],
  SMTP_URL: [read.smtpUrl, `like smtps://user:password@mail.example.com, ${ENCODED}`],
  MAIL_FROM: [read.sender, 'one sender, such as Local Plans <plans@example.com>'],
  TRUST_PROXY: [read.proxies, "off, or your proxies' addresses, such as loopback or 10.0.0.0/8"],
  RATE_LIMITS: [read.onOrOff, 'on or off'],
  MODERATOR_EMAILS: [read.listOf(read.email), 'email addresses, separated by commas'],
  MAP_TILES_URL: [read.tilesUrl, 'like https://tiles.example.com/{z}/{x}/{y}.png'],
  MAP_ATTRIBUTION: [String],
  ANDROID_CERT_SHA256: [
    read.listOf(read.matching(/^[\da-f]{2}(?::[\da-f]{2}){31}$/i)),
    'SHA-256 fingerprints as keytool prints them (AB:CD:…), separated by commas',
  ],
  APPLE_TEAM_ID: [read.matching(/^[A-Z\d]{10}$/), '10 capital letters and digits'],
  MIN_APP_VERSION: [read.matching(VERSION), 'three numbers, such as 0.3.0'],
  OPERATOR_NAME: [read.matching(/^.{1,200}$/), 'one line of up to 200 characters'],
  CONTACT_EMAIL: [read.email, 'one email address'],
  PAGES_DIR: [resolve],
};

/** The settings that are set, by name, and what is wrong with each bad one. */
function readGiven(env) {
  const given = {};
  const problems = {};
  for (const [name, [readValue, expected]] of Object.entries(RULES)) {
    const text = env[name]?.trim();
    if (!text) continue;
    given[name] = readValue(text);
    if (given[name] === undefined) problems[name] = `${name} must be ${expected}.`;
  }
  if ('DATABASE_URL' in given && !('SECRET' in given)) {
    problems.SECRET = 'DATABASE_URL needs SECRET, which must be the same on every server.';
  }
  if (['0.0.0.0', '::'].includes(given.HOST) && !('PUBLIC_URL' in given)) {
    problems.PUBLIC_URL =
      'With HOST on every interface, set PUBLIC_URL to the address that people open.';
  }
  return {given, problems};
}

/** Gives `{settings, problems}`. A setting that `problems` names has its default in `settings`. */
export function inspectSettings(env) {
  const {given, problems} = readGiven(env);
  const {HOST: host = '127.0.0.1', PORT: port = 3000, DATA_DIR: dataDir = resolve('data')} = given;
  const ownAddress = `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  const publicUrl = given.PUBLIC_URL ?? read.origin(ownAddress);
  if (!publicUrl) problems.HOST = `HOST must be ${RULES.HOST[1]}.`;

  const settings = {
    host,
    port,
    publicUrl,
    dataDir,
    sqliteFile: join(dataDir, 'local-plans.sqlite'),
    databaseUrl: given.DATABASE_URL ?? null,
    secret: given.SECRET ?? null,
    smtpUrl: given.SMTP_URL ?? null,
    mailFrom: given.MAIL_FROM ?? null,
    trustedProxies: given.TRUST_PROXY ?? [],
    rateLimits: given.RATE_LIMITS ?? true,
    moderatorEmails: given.MODERATOR_EMAILS ?? [],
    mapTilesUrl: given.MAP_TILES_URL ?? null,
    mapAttribution: given.MAP_ATTRIBUTION ?? null,
    androidCertSha256: given.ANDROID_CERT_SHA256?.map(print => print.toUpperCase()) ?? [],
    appleTeamId: given.APPLE_TEAM_ID ?? null,
    minAppVersion: given.MIN_APP_VERSION ?? null,
    operatorName: given.OPERATOR_NAME ?? null,
    contactEmail: given.CONTACT_EMAIL ?? null,
    pagesDir: given.PAGES_DIR ?? null,
  };
  return {settings, problems};
}

/** Refuses with every bad setting at once. */
export function readSettings(env) {
  const {settings, problems} = inspectSettings(env);
  const messages = Object.values(problems);
  if (messages.length) throw new OperatorError(messages.join('\n'));
  return settings;
}

export const isLoopback = host => /^(?:localhost|127(?:\.\d+){3}|\[?::1\]?)$/i.test(host);

/** Codes that are printed in a terminal reach nobody but the operator. */
export function assertMailCanArrive({smtpUrl, host, publicUrl}) {
  if (smtpUrl || [host, new URL(publicUrl).hostname].every(isLoopback)) return;
  throw new OperatorError(
    'SMTP_URL must be set when HOST or PUBLIC_URL is not on loopback: signing up needs an email.',
  );
}
