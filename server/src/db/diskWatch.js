import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {SECOND} from '#core/time';
import {isDiskFull} from './outages.js';

const PAUSE = 3 * SECOND;
// As text, about as large as a stored photo.
const FILLER_BYTES = 512 * 1024;

export const DISK_FULL = "The database's disk is full. Nothing can be saved until it has room.";

/** Throws unless the database can store something. It leaves nothing behind. */
export const tryWriting = db =>
  db.transaction().execute(async tx => {
    const filler = randomBytes(FILLER_BYTES).toString('hex');
    await sql`create table trial_write (filler text)`.execute(tx);
    await sql`insert into trial_write values (${filler})`.execute(tx);
    await sql`drop table trial_write`.execute(tx);
  });

/**
 * The disk counts as full from a query that fails for lack of room until a trial write succeeds.
 * The log gets one line at each end.
 */
export function createDiskWatch(db, log) {
  let isFull = false;

  function recover() {
    isFull = false;
    log.warn("The database's disk has room again.");
  }

  const tryLater = () => setTimeout(() => tryWriting(db).then(recover, tryLater), PAUSE).unref();

  return {
    isFull: () => isFull,
    noteFailure(error) {
      if (isFull || !isDiskFull(error)) return;
      isFull = true;
      tryLater();
      log.error(`${DISK_FULL} (${error.code}: ${error.message})`);
    },
  };
}
