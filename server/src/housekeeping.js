import {HOUR} from '#core/time';
import {purgeExpiredAttempts} from './accounts/attempts.js';
import {purgeExpiredCounters} from './accounts/counters.js';
import {purgeExpiredSessions} from './accounts/sessions.js';
import {purgeStoredReplies} from './http/replayWrites.js';
import {purgeExpiredReports} from './moderation/resolving.js';
import {purgeOldNotices} from './notices/listNotices.js';
import {repeat} from './repeat.js';
import {purgeUnusedUploads} from './uploads/lifetime.js';

const CHORES = [
  purgeExpiredAttempts,
  purgeExpiredCounters,
  purgeExpiredSessions,
  purgeStoredReplies,
  purgeOldNotices,
  purgeExpiredReports,
  purgeUnusedUploads,
];

/** Deletes what nobody can use any more, now and every hour. Gives `stop()`. */
export function startHousekeeping(ctx) {
  const report = error => ctx.log.warn(`Housekeeping will try again in an hour: ${error.message}`);
  async function doChores() {
    for (const chore of CHORES) await chore(ctx).catch(report);
  }
  return repeat(doChores, HOUR, report);
}
