import {readdirSync} from 'node:fs';
import {Migrator, sql} from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

/** The steps that make this release's schema, which are also its version. */
export const MIGRATIONS = readdirSync(FOLDER)
  .map(file => file.replace('.js', ''))
  .sort();

// The column types that differ. A `key` is text that sorts by its bytes on both engines.
const TYPES = {
  sqlite: {key: 'text', bytes: 'blob'},
  postgres: {key: 'text collate "C"', bytes: 'bytea'},
};

/**
 * A migration's default export takes the engine and its column types, and gives its steps: each a
 * statement, or a function of the database for what SQL cannot do.
 */
async function loadMigrations(engine) {
  const migrations = {};
  for (const name of MIGRATIONS) {
    const {default: steps} = await import(new URL(`${name}.js`, FOLDER));
    migrations[name] = {
      async up(db) {
        for (const step of steps({engine, ...TYPES[engine]})) {
          await (typeof step === 'string' ? sql.raw(step).execute(db) : step(db));
        }
      },
    };
  }
  return migrations;
}

/** Applies every step up to `last`, or none. */
export async function migrate(db, engine, last = MIGRATIONS.at(-1)) {
  const provider = {getMigrations: () => loadMigrations(engine)};
  const {error} = await new Migrator({db, provider}).migrateTo(last);
  if (error) throw error;
}
