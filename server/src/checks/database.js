import {existsSync} from 'node:fs';
import {sql} from 'kysely';
import pino from 'pino';
import {connect} from '../db/connect.js';
import {DISK_FULL, tryWriting} from '../db/diskWatch.js';
import {MIGRATIONS} from '../db/migrate.js';
import {causeOf, FROM_NEWER_RELEASE} from '../db/openDatabase.js';
import {isDiskFull, limitWaits} from '../db/outages.js';
import {fail, pass} from './verdicts.js';

const NO_DATABASE = 'Local Plans has no data there. Correct it, or start the server once.';

/** Never migrates: servers of an older release may be using the database. */
async function inDatabase(settings, work) {
  const {db, pool} = connect(settings, pino({level: 'silent'}));
  if (pool) limitWaits(pool);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

async function judge(db, {databaseUrl}) {
  const tables = await db.introspection.getTables({withInternalKyselyTables: true});
  if (!tables.some(({name}) => name === 'kysely_migration')) return fail(NO_DATABASE);

  const applied = await db.selectFrom('kysely_migration').select('name').execute();
  if (applied.some(({name}) => !MIGRATIONS.includes(name))) {
    return fail(`The database ${FROM_NEWER_RELEASE}`);
  }
  if (databaseUrl) {
    const [{server_encoding: encoding}] = (await sql`show server_encoding`.execute(db)).rows;
    if (encoding !== 'UTF8') return fail(`The database is in ${encoding}. Use one in UTF8.`);
  }
  await tryWriting(db);
  return pass('The database can be read and written.');
}

export async function checkDatabase(settings) {
  if (!settings.databaseUrl && !existsSync(settings.sqliteFile)) return fail(NO_DATABASE);
  try {
    return await inDatabase(settings, db => judge(db, settings));
  } catch (error) {
    if (isDiskFull(error)) return fail(DISK_FULL);
    const advice = settings.databaseUrl
      ? 'Check its host, user, password, database and sslmode.'
      : "Run this as the server's user, or restore a backup.";
    return fail(`The database cannot be used (${causeOf(error)}). ${advice}`);
  }
}

export async function checkModerators(settings) {
  const {moderatorEmails} = settings;
  if (!moderatorEmails.length) return fail('Set it, or nobody reads the central moderation queue.');

  const accounts = await inDatabase(settings, db =>
    db
      .selectFrom('users')
      .select('email')
      .where('email', 'in', moderatorEmails)
      .where('displayName', 'is not', null)
      .where('suspendedAt', 'is', null)
      .execute(),
  );
  const missing = moderatorEmails.filter(address => !accounts.some(({email}) => email === address));
  return missing.length
    ? fail(`No active account has ${missing.join(' or ')}. Register it in the app, or correct it.`)
    : pass('Each moderator has an account.');
}
