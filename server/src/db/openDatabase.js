import {OperatorError} from '../OperatorError.js';
import {connect} from './connect.js';
import {migrate} from './migrate.js';

// The words of Kysely's migrator for a step that the database has had and this release lacks.
const UNKNOWN_MIGRATION = /previously executed migration \S+ is missing/;

/** A failure to connect has no message of its own when several addresses were tried. */
export const causeOf = error => error.message || error.code;

export const FROM_NEWER_RELEASE =
  'was written by a newer release of Local Plans. Upgrade, or restore a backup.';

function explain(error, {databaseUrl}) {
  const database = `The database ${databaseUrl ? 'at DATABASE_URL' : 'in DATA_DIR'}`;
  return new OperatorError(
    UNKNOWN_MIGRATION.test(error.message)
      ? `${database} ${FROM_NEWER_RELEASE}`
      : `${database} cannot be used (${causeOf(error)}).`,
  );
}

/** Connects and migrates, or says which setting to look at. */
export async function openDatabase(settings, log) {
  let connection;
  try {
    connection = connect(settings, log);
    await migrate(connection.db, connection.pool ? 'postgres' : 'sqlite');
    return connection;
  } catch (error) {
    await connection?.db.destroy();
    throw explain(error, settings);
  }
}
