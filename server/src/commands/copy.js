import {sql} from 'kysely';
import {connect} from '../db/connect.js';
import {copyTables, recordTables} from '../db/copyTables.js';
import {migrate, MIGRATIONS} from '../db/migrate.js';
import {causeOf} from '../db/openDatabase.js';
import {openExistingSqlite} from '../db/openExistingSqlite.js';
import {OperatorError} from '../OperatorError.js';
import {secretFileIn} from '../secret.js';
import {postgresUrl} from '../settingReaders.js';
import {readSettings} from '../settings.js';

/** Keeps every other process out until the copy ends, so that no later write is left behind. */
function holdAlone(sqlite) {
  try {
    sqlite.exec('pragma busy_timeout = 0; pragma locking_mode = exclusive; begin exclusive');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error('The database in DATA_DIR is in use. Stop the server first.');
  }
}

function assertSameRelease(sqlite) {
  const applied = sqlite.prepare('select name from kysely_migration order by name').pluck().all();
  if (applied.join() === MIGRATIONS.join()) return;
  throw new Error('The database in DATA_DIR is from another release. Serve it once with this one.');
}

async function assertEmpty(db) {
  for (const table of await recordTables(db)) {
    const row = await db
      .selectFrom(table)
      .select(sql`1`.as('one'))
      .limit(1)
      .executeTakeFirst();
    if (row) throw new Error(`The PostgreSQL database is not empty: "${table}" has rows.`);
  }
}

async function copy(sqlite, databaseUrl) {
  holdAlone(sqlite);
  assertSameRelease(sqlite);
  const {db} = connect({databaseUrl}, console);
  try {
    await assertEmpty(db);
    await migrate(db, 'postgres');
    return await db.transaction().execute(postgres => copyTables(sqlite, postgres));
  } finally {
    await db.destroy();
  }
}

export async function run(databaseUrl) {
  // The source is SQLite even if the settings already name the new database.
  const {DATABASE_URL, ...env} = process.env;
  const {sqliteFile, secret, dataDir} = readSettings(env);
  if (!postgresUrl(databaseUrl)) {
    throw new OperatorError('POSTGRES_URL must be like postgres://user:password@host/database.');
  }

  const sqlite = openExistingSqlite(sqliteFile);
  try {
    console.log(`Copied ${await copy(sqlite, databaseUrl)} rows. The SQLite file is unchanged.`);
  } catch (error) {
    throw new OperatorError(`Nothing was copied. ${causeOf(error)}`);
  } finally {
    sqlite.close();
  }

  const keeping = secret
    ? 'keep SECRET as it is'
    : `set SECRET to the text in ${secretFileIn(dataDir)}`;
  console.log(`Now set DATABASE_URL to that address, and ${keeping}.`);
  console.log('With any other SECRET, everyone must sign in again.');
}
