import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {readPostgresUrl, variableFor} from './postgresUrl.js';

/** The server's own connection, as libpq's variables. Any user could read it among the arguments. */
function variablesFor(databaseUrl, folder) {
  const {connectionString, sslmode, pems, channelBinding} = readPostgresUrl(databaseUrl);
  const {connectionParameters: target} = new pg.Client({connectionString, ssl: true});
  const variables = {
    PGHOST: target.host,
    PGPORT: target.port,
    PGUSER: target.user,
    PGPASSWORD: target.password ?? undefined,
    PGDATABASE: target.database,
    PGOPTIONS: target.options,
    PGSSLMODE: sslmode,
    PGCHANNELBINDING: channelBinding,
  };
  for (const [parameter, pem] of Object.entries(pems)) {
    if (pem === undefined) continue;
    const file = join(folder, parameter);
    writeFileSync(file, pem, {mode: 0o600});
    variables[variableFor(parameter)] = file;
  }
  return variables;
}

export function dumpPostgres({databaseUrl}, file) {
  const folder = mkdtempSync(join(tmpdir(), 'local-plans-'));
  try {
    const {error, status, stderr} = spawnSync(
      'pg_dump',
      ['--format=custom', '--no-password', `--file=${file}`],
      {env: {...process.env, ...variablesFor(databaseUrl, folder)}, encoding: 'utf8'},
    );
    if (error?.code === 'ENOENT') {
      throw new Error(
        "pg_dump is not on PATH. Install PostgreSQL's client programs, or run this where they are:\n" +
          '  pg_dump --format=custom --file=FILE "$DATABASE_URL"',
      );
    }
    if (status !== 0) throw error ?? new Error(stderr.trim());
  } finally {
    rmSync(folder, {recursive: true});
  }
}
