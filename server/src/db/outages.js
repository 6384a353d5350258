import {SECOND} from '#core/time';

/** How long PostgreSQL may take to accept a connection, or a busy pool to lend one. */
export const CONNECT_PATIENCE = 5 * SECOND;
const ANSWER_PATIENCE = 8 * SECOND;

// PostgreSQL's classes 08, 53 and 57 (connection, resources, shutdown), a standby that cannot write,
// the network's own errors, and a SQLite file that another process holds.
const OUTAGE_CODE =
  /^(?:(?:08|53|57)...|25006|E(?:CONN\w+|PIPE|TIMEDOUT|\w+UNREACH|NOTFOUND|AI_AGAIN)|SQLITE_BUSY\w*)$/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^Connection terminated|^timeout exceeded when|is not queryable$/;

// PostgreSQL's `disk_full`, and SQLite's. SQLite calls a spent quota a failed write, and has a code
// of its own for a write-ahead log whose index cannot grow.
const DISK_FULL_CODES = ['53100', 'SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE'];

/** Whether a write failed for lack of room. The database can still be read. */
export const isDiskFull = ({code}) => DISK_FULL_CODES.includes(code);

/** Whether the database is away, overloaded or full, so that the same request may work later. */
export const isOutage = error =>
  error.syscall === 'connect' ||
  isDiskFull(error) ||
  OUTAGE_CODE.test(error.code) ||
  OUTAGE_MESSAGE.test(error.message);

/** Makes a client fail when its link falls silent, which TCP alone takes many minutes to notice. */
export function failWhenSilent({connection: {stream}}, patience) {
  if (!stream.listenerCount('timeout')) {
    stream.on('timeout', () => stream.destroy(new Error('Connection terminated: no answer')));
  }
  stream.setTimeout(patience);
}

/** From now on, no query on the pool waits for ever. Migrations and imports run without this. */
export function limitWaits(pool) {
  pool.on('acquire', client => failWhenSilent(client, ANSWER_PATIENCE));
  pool.on('release', (error, client) => failWhenSilent(client, 0));
}
