import {existsSync} from 'node:fs';
import Database from 'better-sqlite3';
import {OperatorError} from '../OperatorError.js';

/** For commands that read an installation, where a mistyped DATA_DIR must not make an empty one. */
export function openExistingSqlite(file) {
  if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}. Set DATA_DIR.`);
  try {
    return new Database(file, {fileMustExist: true});
  } catch (error) {
    throw new OperatorError(`The database in DATA_DIR cannot be opened (${error.message}).`);
  }
}
