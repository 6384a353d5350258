import pg from 'pg';
import {isOutage} from './outages.js';

const NO_TLS_OFFERED = 'The server does not support SSL connections';

/** The values of pg's `ssl` option that an `sslmode` accepts, in the order that libpq tries them. */
function choicesFor({connectionString, sslmode, pems}) {
  const isUnixSocket = new pg.Client({connectionString, ssl: true}).host.startsWith('/');
  if (isUnixSocket || sslmode === 'disable') return [false];

  const tls = {
    ca: pems.sslrootcert,
    crl: pems.sslcrl,
    cert: pems.sslcert,
    key: pems.sslkey,
    rejectUnauthorized: pems.sslrootcert !== undefined,
    ...(sslmode !== 'verify-full' && {checkServerIdentity() {}}),
  };
  return {allow: [false, tls], prefer: [tls, false]}[sslmode] ?? [tls];
}

/** Leaves in the pool's options the first choice that the server takes, and gives the pool. */
export async function agreeOnTls(pool, target) {
  const failures = [];
  for (const ssl of choicesFor(target)) {
    pool.options.ssl = ssl;
    try {
      (await pool.connect()).release();
      return pool;
    } catch (error) {
      if (isOutage(error)) throw error;
      failures.push(error);
    }
  }
  throw failures.find(({message}) => message !== NO_TLS_OFFERED) ?? failures[0];
}
