import {closeSync, mkdirSync, openSync} from 'node:fs';
import {dirname} from 'node:path';
import Database from 'better-sqlite3';
import {CompiledQuery, SqliteAdapter, SqliteDialect} from 'kysely';
import {statementNameOf} from './prepare.js';

export const IN_MEMORY = ':memory:';

class Connection extends Database {
  #statements = new Map();

  prepare(text) {
    if (!statementNameOf(text)) return super.prepare(text);
    if (!this.#statements.has(text)) this.#statements.set(text, super.prepare(text));
    return this.#statements.get(text);
  }
}

class Adapter extends SqliteAdapter {
  // So that a migration cut short leaves nothing behind.
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new Adapter();
  }

  createDriver() {
    return Object.assign(super.createDriver(), {
      // A deferred transaction fails, without waiting, if another process writes after it has read.
      beginTransaction: connection => connection.executeQuery(CompiledQuery.raw('begin immediate')),
    });
  }
}

export function openSqlite(file) {
  if (file !== IN_MEMORY) {
    mkdirSync(dirname(file), {recursive: true, mode: 0o700});
    closeSync(openSync(file, 'a', 0o600));
  }
  const database = new Connection(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return {dialect: new Dialect({database})};
}
