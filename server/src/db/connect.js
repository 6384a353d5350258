import {Kysely} from 'kysely';
import {openPostgres} from './postgres.js';
import {openSqlite} from './sqlite.js';

export function connect({databaseUrl, sqliteFile}, log) {
  const {dialect, pool = null} = databaseUrl
    ? openPostgres(databaseUrl, log)
    : openSqlite(sqliteFile);
  return {db: new Kysely({dialect}), pool};
}
