// Carries socket events between the servers of one PostgreSQL database, by LISTEN and NOTIFY.
import {randomUUID} from 'node:crypto';
import {createAdapter} from '@socket.io/postgres-adapter';
import pg from 'pg';
import {SECOND} from '#core/time';
import {failWhenSilent, limitWaits} from '../db/outages.js';

// The adapter's own name for its channel.
const CHANNEL = 'socket.io#/';
// The adapter sends a heartbeat every 5 s, which its own listener hears too.
const LISTENER_PATIENCE = 20 * SECOND;

const never = () => new Promise(() => {});

/**
 * The connection that hears other servers. The adapter reconnects through `connect`. It gets no
 * pooled client, because it never gives back one that was lost.
 */
function createListener({options}, onDeaf) {
  let client;
  let isHearing = false;
  let isClosed = false;

  async function connect() {
    if (isClosed) return never();
    const attempt = Object.assign(new pg.Client(options), {release() {}});
    client = attempt;
    attempt.on('error', () => {});
    try {
      await attempt.connect();
      failWhenSilent(attempt, LISTENER_PATIENCE);
      await attempt.query(`listen "${CHANNEL}"`);
    } catch (error) {
      attempt.end();
      throw error;
    }
    isHearing = true;
    return attempt.on('end', () => {
      isHearing = false;
      onDeaf();
    });
  }

  return {
    connect,
    isHearing: () => isHearing,
    close() {
      isClosed = true;
      client.end();
    },
  };
}

/**
 * Gives `{isHearing(), close()}`. When this server stops hearing the others it drops its sockets,
 * which may miss an eviction; they rejoin their rooms by the database.
 */
export async function openRelay({pool: {options}, live, log}) {
  const {io} = live;
  const report = error => log.warn(`Other servers may have missed an event: ${error.message}`);
  // One connection of its own, so that events keep their order and never queue behind requests.
  const pool = new pg.Pool({...options, max: 1});
  pool.on('connect', client => client.on('error', () => {})).on('error', () => {});
  limitWaits(pool);

  const listener = createListener(pool, () => {
    live.epoch = randomUUID();
    for (const connection of Object.values(io.engine?.clients ?? {})) connection.close();
  });
  let first = await listener.connect();
  async function connect() {
    const client = first;
    first = null;
    return client ?? listener.connect();
  }

  let lastSent;
  function query(...statement) {
    const sending = pool.query(...statement);
    lastSent = sending.catch(() => {});
    return sending;
  }

  io.adapter(createAdapter({connect, query}, {errorHandler: report}));

  return {
    isHearing: listener.isHearing,
    async close() {
      io.sockets.adapter.close();
      listener.close();
      await lastSent;
      await pool.end();
    },
  };
}
