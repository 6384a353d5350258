import {Kysely} from 'kysely';
import {createDiskWatch} from './diskWatch.js';
import {openPostgres} from './postgres.js';
import {openSqlite} from './sqlite.js';

export function connect({databaseUrl, sqliteFile}, log) {
  const {dialect, pool = null} = databaseUrl
    ? openPostgres(databaseUrl, log)
    : openSqlite(sqliteFile);
  // Every failed query passes here, also one whose caller carries on without it.
  const db = new Kysely({dialect, log: ({error}) => error && disk.noteFailure(error)});
  const disk = createDiskWatch(db, log);
  return {db, pool, disk};
}
