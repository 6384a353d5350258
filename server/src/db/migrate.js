import {readdirSync} from 'node:fs';
import {Migrator, sql} from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

// The column types that differ. A `key` is text that sorts by its bytes on both engines.
const TYPES = {
  sqlite: {key: 'text', bytes: 'blob'},
  postgres: {key: 'text collate "C"', bytes: 'bytea'},
};

/** A migration's default export takes the engine's column types and gives its statements. */
async function loadMigrations(engine) {
  const migrations = {};
  for (const file of readdirSync(FOLDER)) {
    const {default: statements} = await import(new URL(file, FOLDER));
    migrations[file.replace('.js', '')] = {
      async up(db) {
        for (const statement of statements(TYPES[engine])) await sql.raw(statement).execute(db);
      },
    };
  }
  return migrations;
}

export async function migrate(db, engine) {
  const provider = {getMigrations: () => loadMigrations(engine)};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) throw error;
}
