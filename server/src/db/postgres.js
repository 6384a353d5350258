import {PostgresDialect} from 'kysely';
import pg from 'pg';
import {CONNECT_PATIENCE} from './outages.js';
import {agreeOnTls} from './postgresTls.js';
import {readPostgresUrl} from './postgresUrl.js';
import {statementNameOf} from './prepare.js';

class Client extends pg.Client {
  query(text, ...rest) {
    const name = statementNameOf(text);
    return super.query(name ? {name, text} : text, ...rest);
  }
}

export function openPostgres(databaseUrl, log) {
  const target = readPostgresUrl(databaseUrl);
  // Times and counts are bigint, which pg would hand over as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: target.connectionString,
    enableChannelBinding: target.channelBinding === 'require',
    Client,
    types,
    connectionTimeoutMillis: CONNECT_PATIENCE,
  });
  // A dropped connection with no listener would end the process.
  const report = error => log.warn(`A PostgreSQL connection was lost: ${error.message}`);
  pool.on('connect', client => client.on('error', report));
  pool.on('error', () => {});

  return {dialect: new PostgresDialect({pool: () => agreeOnTls(pool, target)}), pool};
}
