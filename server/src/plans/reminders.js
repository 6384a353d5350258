import {setTimeout} from 'node:timers/promises';
import {sql} from 'kysely';
import {HOUR, SECOND} from '#core/time';
import {idsOf} from '../db/idsOf.js';
import {isAmong} from '../db/isAmong.js';
import {isDiskFull} from '../db/outages.js';
import {repeat} from '../repeat.js';
import {tell} from './announcements.js';
import {PLAN_COLUMNS} from './records.js';

export const REMIND_AHEAD = 3 * HOUR;

const LOOK_EVERY = 10 * SECOND;
// Many plans start on the same hour. Small batches with a pause between them leave room for requests.
const PLANS_AT_ONCE = 2;
const PAUSE = 50;

/** Clearing `remindAt` commits with the notices, so each is sent once, by one server. */
async function remindSome(tx) {
  const {db} = tx;
  const now = tx.now();
  const due = db
    .selectFrom('plans')
    .select('id')
    .where('remindAt', '<=', now)
    .orderBy('remindAt')
    .limit(PLANS_AT_ONCE);
  const plans = await db
    .updateTable('plans')
    .set({remindAt: null})
    .where('id', 'in', due)
    .where('remindAt', '<=', now)
    .returning(PLAN_COLUMNS)
    .execute();
  if (!plans.length) return false;

  const ahead = plans.filter(({status, startsAt}) => status === 'published' && startsAt > now);
  const going = await db
    .selectFrom('rsvps')
    .innerJoin('plans', 'plans.id', 'planId')
    .select(['planId', 'userId'])
    .where(isAmong(tx, 'planId', idsOf(ahead)))
    .where('state', '=', 'going')
    .where('updatedAt', '<=', sql`"startsAt" - ${sql.lit(REMIND_AHEAD)}`)
    .execute();
  await tell(tx, ahead, going, {type: 'reminder'});
  return true;
}

export async function sendDueReminders(ctx, signal) {
  while (!signal?.aborted && (await ctx.transact(remindSome))) await setTimeout(PAUSE);
}

/** Gives `stop()`. */
export const startReminders = ctx =>
  repeat(
    signal => sendDueReminders(ctx, signal),
    LOOK_EVERY,
    error =>
      isDiskFull(error) || ctx.log.warn(`Reminders will be tried again shortly: ${error.message}`),
  );
