import {MINUTE, SECOND} from '#core/time';
import {idsOf} from '../db/idsOf.js';
import {composeMail} from './layout.js';
import {openTransport} from './transport.js';

const AT_ONCE = 4;
const POLL = SECOND;
// Far longer than the transport's timeouts let one sending take.
const LEASE = 10 * MINUTE;

const backoff = tries => Math.min(2 ** tries * SECOND, 10 * MINUTE);

// Other 5xx replies, to the login for one, are faults of the settings, which can be mended.
const isUndeliverable = error => error.command === 'RCPT TO' && error.responseCode >= 500;

/** Soonest to expire first, so that a code never waits behind a cancelled plan's 500 emails. */
async function claimDue({db, now}) {
  const due = await db
    .selectFrom('outbox')
    .select('id')
    .where('dueAt', '<=', now())
    .orderBy('expiresAt')
    .limit(AT_ONCE)
    .execute();
  if (!due.length) return [];
  // Of two servers that saw the same row, only the first still finds it due.
  return db
    .updateTable('outbox')
    .set(eb => ({dueAt: now() + LEASE, tries: eb('tries', '+', 1)}))
    .where('id', 'in', idsOf(due))
    .where('dueAt', '<=', now())
    .returningAll()
    .execute();
}

async function deliver(ctx, transport, mail) {
  const startedAt = ctx.now();
  try {
    if (mail.expiresAt > startedAt) await transport.send(composeMail(ctx, mail));
  } catch (error) {
    // Not the mail server's own words, which can quote a subject and so a code.
    const cause = error.responseCode ? `${error.command} got ${error.responseCode}` : error.message;
    ctx.log.warn(`An email (${mail.kind}) was not sent on try ${mail.tries}: ${cause}`);
    if (!isUndeliverable(error)) {
      const dueAt = startedAt + backoff(mail.tries);
      return ctx.db.updateTable('outbox').set({dueAt}).where('id', '=', mail.id).execute();
    }
  }
  return ctx.db.deleteFrom('outbox').where('id', '=', mail.id).execute();
}

/** Empties the outbox between `start` and `stop`, at once on `wake` and otherwise every second. */
export function createCourier(ctx, print) {
  let transport = null;
  let poll = null;
  let round = null;
  let woken = false;

  async function drain() {
    while (poll && woken) {
      woken = false;
      const mails = await claimDue(ctx);
      const outcomes = await Promise.allSettled(mails.map(mail => deliver(ctx, transport, mail)));
      const failed = outcomes.find(({status}) => status === 'rejected');
      if (failed) throw failed.reason;
      woken ||= mails.length > 0;
    }
  }

  function run() {
    woken = true;
    round ??= drain()
      .catch(error => ctx.log.warn(`The outbox could not be reached: ${error.message}`))
      .finally(() => (round = null));
  }

  return {
    start() {
      transport = openTransport(ctx.settings, print);
      poll = setInterval(run, POLL).unref();
    },
    // Deferred, so that the reply goes first and takes no longer for having sent an email.
    wake: () => setImmediate(run),
    async stop() {
      clearInterval(poll);
      poll = null;
      await round;
      transport?.close();
    },
  };
}
