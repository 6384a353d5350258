import {setImmediate as nextTurn} from 'node:timers/promises';
import {sql} from 'kysely';
import {MINUTE, SECOND} from '#core/time';
import {isDiskFull} from '../db/outages.js';
import {prepare} from '../db/prepare.js';
import {deliver} from './deliver.js';
import {CONNECTIONS, openTransport} from './transport.js';

const POLL = SECOND;
// Far longer than the transport's timeouts let one sending take.
const CLAIM_LASTS = 10 * MINUTE;

// Codes have connections of their own, so that no other email can hold one up.
const LANES = [sql`kind = 'code'`, sql`kind <> 'code'`].map(isInLane =>
  prepare((db, {now, until}, {pool}) => {
    const first = db
      .selectFrom('outbox')
      .select('id')
      .where(isInLane)
      .where('dueAt', '<=', now)
      .where('claimedUntil', '<=', now)
      .orderBy('dueAt')
      .limit(sql.lit(1));
    return db
      .updateTable('outbox')
      .set(eb => ({claimedUntil: until, tries: eb('tries', '+', 1)}))
      .where('id', '=', pool ? first.forUpdate().skipLocked() : first)
      .returning([
        'id',
        'userId',
        'recipient',
        'language',
        'topic',
        'kind',
        'data',
        'reasons',
        'tries',
        'expiresAt',
      ]);
  }),
);

/** Each email that is found starts another sender, up to one for each connection. */
function openLane(ctx, templates, transport, claimNext) {
  const senders = new Set();
  let isOpen = true;

  async function sendAll() {
    while (isOpen) {
      const [mail] = await claimNext(ctx, {now: ctx.now(), until: ctx.now() + CLAIM_LASTS});
      if (!mail) return;
      addSender();
      await deliver(ctx, transport, templates[mail.kind], mail);
      // Neither SQLite nor the terminal waits for anything, so requests would get no turn.
      await nextTurn();
    }
  }

  function addSender() {
    if (!isOpen || senders.size >= CONNECTIONS) return;
    const sender = sendAll()
      // A full disk has been logged once already.
      .catch(
        error =>
          isDiskFull(error) || ctx.log.warn(`The outbox could not be reached: ${error.message}`),
      )
      .finally(() => senders.delete(sender));
    senders.add(sender);
  }

  async function close() {
    isOpen = false;
    await Promise.all(senders);
    transport.close();
  }

  return {addSender, close};
}

/**
 * Empties the outbox between `start` and `stop`, at once on `wake` and otherwise every second.
 * `templates` holds what `deliver` needs for each kind of email.
 */
export function createCourier(ctx, templates, print) {
  let lanes = [];
  let poll;
  const run = () => lanes.forEach(lane => lane.addSender());

  return {
    start() {
      lanes = LANES.map(lane => openLane(ctx, templates, openTransport(ctx.settings, print), lane));
      poll = setInterval(run, POLL).unref();
    },
    // Deferred, so that the reply goes first and takes no longer for having sent an email.
    wake: () => setImmediate(run),
    async stop() {
      clearInterval(poll);
      await Promise.all(lanes.map(lane => lane.close()));
    },
  };
}
