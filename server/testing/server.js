import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {subscribe} from 'node:diagnostics_channel';
import pino from 'pino';
import {searchKey} from '#core/text';
import {openSession} from '../src/accounts/sessions.js';
import {buildApp} from '../src/app.js';
import {openContext} from '../src/context.js';
import {IN_MEMORY} from '../src/db/sqlite.js';
import {readSettings} from '../src/settings.js';
import {createClient} from './client.js';
import {createClock} from './clock.js';
import {freePort} from './freePort.js';
import {createDatabase} from './postgres.js';
import {connectSocket} from './socket.js';

/** A Tuesday morning in Asunción, in the months when old zone data is an hour out. */
export const TEST_TIME = '2027-06-15T10:00:00-03:00';

const errorsOnly = pino({level: 'error'});

async function insertUser({db, now}, displayName, fields) {
  const id = randomUUID();
  const user = {id, displayName, email: `${id}@example.com`, language: 'en', ...fields};
  const profile = {interests: '["sports"]', homeCity: 'Asunción', homeLat: -25.28, homeLng: -57.63};
  await db
    .insertInto('users')
    .values({...profile, ...user, searchKey: searchKey(user.displayName ?? ''), createdAt: now()})
    .execute();
  return user;
}

/** A schema drops the fields that it lacks and coerces the rest, which must never change a reply. */
function checkReplySchemas({fastify}) {
  fastify.addHook('preSerialization', async (request, reply, payload) => {
    assert.deepEqual(JSON.parse(reply.serialize(payload)), JSON.parse(JSON.stringify(payload)));
  });
}

subscribe('fastify.initialization', checkReplySchemas);

/**
 * The real server, listening on loopback until the test ends. Its database is in-memory SQLite, or
 * a new one in the PostgreSQL cluster at TEST_DATABASE_URL. `time: null` follows the real clock.
 */
export async function startServer(t, {env, time = TEST_TIME, log = errorsOnly} = {}) {
  const cluster = !env?.DATABASE_URL && process.env.TEST_DATABASE_URL;
  const database = cluster ? await createDatabase(cluster) : null;
  const settings = readSettings({
    PORT: String(await freePort()),
    SECRET: 'a secret that only the tests ever use',
    RATE_LIMITS: 'off',
    DATABASE_URL: database?.url,
    ...env,
  });

  const clock = createClock(time);
  const printed = [];
  const surroundings = {now: clock.now, log, print: email => printed.push(email)};
  const ctx = await openContext({...settings, sqliteFile: IN_MEMORY}, surroundings);
  const app = await buildApp(ctx);
  const url = await app.listen({host: settings.host, port: settings.port});
  t.after(async () => {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
    await database?.drop();
  });

  /** A client that is signed in as a new user with a profile, however far the clock is moved. */
  async function signUp(displayName, fields) {
    const user = await insertUser(ctx, displayName, fields);
    let session = await openSession(ctx, user.id);
    let openedAt = clock.now();
    async function token() {
      if (clock.now() - openedAt > 600_000) {
        [session, openedAt] = [await openSession(ctx, user.id), clock.now()];
      }
      return session.accessToken;
    }
    return {
      ...user,
      ...createClient(app, async () => ({authorization: `Bearer ${await token()}`})),
      token,
      connect: async () => connectSocket(t, url, await token()),
    };
  }

  return {app, ctx, clock, url, printed, visitor: createClient(app), signUp};
}
