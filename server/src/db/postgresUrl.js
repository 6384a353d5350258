// pg and libpq, which pg_dump uses, give a URL's TLS parameters different meanings. So they are read
// once, here, by libpq's rules, and each of the two is handed the result.
import {existsSync, readFileSync} from 'node:fs';
import {homedir} from 'node:os';
import {join} from 'node:path';
import {rootCertificates} from 'node:tls';

const MODES = ['disable', 'allow', 'prefer', 'require', 'verify-ca', 'verify-full'];

// What pg also takes as `ssl` or `sslmode`.
const OTHER_SPELLINGS = new Map([
  ['true', 'require'],
  ['1', 'require'],
  ['no-verify', 'require'],
  ['false', 'disable'],
  ['0', 'disable'],
]);

/** Each file's parameter, and its name in ~/.postgresql, where it is looked for otherwise. */
const FILES = {
  sslrootcert: 'root.crt',
  sslcrl: 'root.crl',
  sslcert: 'postgresql.crt',
  sslkey: 'postgresql.key',
};

const TLS_PARAMETERS = ['ssl', 'sslmode', 'uselibpqcompat', ...Object.keys(FILES)];

/** The environment variable that stands in for a TLS parameter. */
export const variableFor = parameter => `PG${parameter.toUpperCase()}`;

function publicAuthorities({NODE_EXTRA_CA_CERTS: extra}) {
  return [...rootCertificates, ...(extra ? [readFileSync(extra, 'utf8')] : [])].join('\n');
}

function readPem(parameter, path) {
  if (path) return readFileSync(path, 'utf8');
  const usual = join(homedir(), '.postgresql', FILES[parameter]);
  return existsSync(usual) ? readFileSync(usual, 'utf8') : undefined;
}

/**
 * Gives `{connectionString, sslmode, pems, channelBinding}`. The string has no TLS parameters left,
 * and `pems` holds the text of each file, by its parameter.
 */
export function readPostgresUrl(text, env = process.env) {
  // Kept as it was typed: pg would encode a password again if it holds a bare `%`.
  const [address, search = ''] = text.split(/\?(.*)/);
  // To libpq a plus is a plus, not a space.
  const pairs = search.replaceAll('+', '%2B');
  const query = Object.fromEntries(new URLSearchParams(pairs));
  const given = parameter => query[parameter] || env[variableFor(parameter)];

  const trustsPublic = given('sslrootcert') === 'system';
  const spelled = query.sslmode || query.ssl || env.PGSSLMODE;
  const sslmode =
    OTHER_SPELLINGS.get(spelled) ?? (spelled || (trustsPublic ? 'verify-full' : 'prefer'));
  if (!MODES.includes(sslmode)) throw new Error(`sslmode must be one of ${MODES.join(', ')}`);

  const pems = {};
  for (const parameter of Object.keys(FILES)) {
    if (given(parameter) !== 'system') pems[parameter] = readPem(parameter, given(parameter));
  }
  // Anyone can get a certificate from a public authority, so only the name in it proves anything.
  if (sslmode === 'verify-full') pems.sslrootcert ??= publicAuthorities(env);
  if (!pems.sslrootcert && (sslmode === 'verify-ca' || trustsPublic)) {
    throw new Error(`sslmode=${sslmode} needs a file as sslrootcert; or use sslmode=verify-full`);
  }

  const others = pairs.split('&').filter(pair => !TLS_PARAMETERS.includes(pair.split('=')[0]));
  const connectionString = `${address}?${others.join('&')}`;
  return {connectionString, sslmode, pems, channelBinding: query.channel_binding};
}
