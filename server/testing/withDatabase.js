import pino from 'pino';
import {connect} from '../src/db/connect.js';
import {readSettings} from '../src/settings.js';

/** Runs `work(db)` on the database that `env` names, beside any server that uses it. */
export async function withDatabase(env, work) {
  const {db} = connect(readSettings(env), pino({level: 'silent'}));
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
