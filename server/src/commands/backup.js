import {closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync} from 'node:fs';
import {resolve} from 'node:path';
import {dumpPostgres} from '../db/dumpPostgres.js';
import {openExistingSqlite} from '../db/openExistingSqlite.js';
import {OperatorError} from '../OperatorError.js';
import {secretFileIn} from '../secret.js';
import {readSettings} from '../settings.js';

function dumpSqlite({sqliteFile}, file) {
  const database = openExistingSqlite(sqliteFile);
  try {
    // One read transaction, which holds up no writer.
    database.prepare('vacuum into ?').run(file);
  } finally {
    database.close();
  }
}

/** The file is private to its owner, and appears under its name only once it is whole. */
function writeWhole(file, write) {
  const draft = `${file}.${process.pid}.part`;
  const handle = openSync(draft, 'wx', 0o600);
  try {
    write(draft);
    fsyncSync(handle);
    renameSync(draft, file);
  } finally {
    closeSync(handle);
    rmSync(draft, {force: true});
  }
}

export function run(name) {
  const settings = readSettings(process.env);
  const file = resolve(name);
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose a new name.`);

  const dump = settings.databaseUrl ? dumpPostgres : dumpSqlite;
  try {
    writeWhole(file, draft => dump(settings, draft));
  } catch (error) {
    throw new OperatorError(`No backup was made. ${error.message}`);
  }

  const restoring = settings.databaseUrl
    ? 'run `pg_restore --no-owner --dbname=URL FILE` on an empty database'
    : 'put it in an empty DATA_DIR as local-plans.sqlite';
  const secret = settings.secret ? 'SECRET' : secretFileIn(settings.dataDir);
  console.log(`Saved ${file}. To restore it, ${restoring}.`);
  console.log(`It does not hold ${secret}. Restored without that, everyone must sign in again.`);
}
