import {Refusal} from '#core/refusals';
import {DAY} from '#core/time';
import {lockCommunityRows} from '../communities/locks.js';
import {banMember, removeAllContent} from '../members/administration.js';
import {previewDeparture} from '../members/previewDeparture.js';
import {lockUser} from '../users/records.js';
import {findReport} from './access.js';
import {announceQueue} from './queue.js';
import {reportOf} from './records.js';
import {suspend} from './suspensions.js';
import {TARGETS} from './targets.js';

const CLOSED_REPORTS_KEPT_FOR = 90 * DAY;

/** Read again under the locks: from then on no role can change, and so neither can the queue. */
async function lockReport(tx, user, reportId) {
  const {authorId, communityId} = await findReport(tx, user, reportId);
  if (authorId) await lockUser(tx, {id: authorId});
  if (communityId) await lockCommunityRows(tx, [communityId]);
  return findReport(tx, user, reportId);
}

const closeReportsOn = (tx, targetId, status) =>
  tx.db
    .updateTable('reports')
    .set({status, expiresAt: tx.now() + CLOSED_REPORTS_KEPT_FOR})
    .where(eb => eb.and({targetId, status: 'open'}))
    .execute();

async function removeTarget(tx, {targetType, contentId: id, authorId}) {
  if (id) await TARGETS[targetType].remove(tx, {id, authorId});
}

/** The community that a ban over this report is from. A suspension is from all, so it has none. */
const scopeOf = report => (report.isCentral ? undefined : report.communityId);

async function ban(tx, moderator, report, removeContent) {
  if (!report.authorId) throw new Refusal('not_found');
  // The reports close now, so there is no later chance to remove it. It goes first, so that the
  // notices of a plan that the ban cancels do not quote its text.
  await removeTarget(tx, report);
  if (report.isCentral) await suspend(tx, report.authorId);
  else await banMember(tx, moderator, report.communityId, report.authorId);
  if (removeContent)
    await removeAllContent(tx, {authorId: report.authorId, communityId: scopeOf(report)});
}

/** Takes the action, and closes every open report on the same target. */
export const resolveReport = (ctx, user, reportId, {action, removeContent}) =>
  ctx.transact(async tx => {
    const report = await lockReport(tx, user, reportId);
    if (action === 'remove' && report.targetType === 'user') throw new Refusal('forbidden');
    if (action === 'remove') await removeTarget(tx, report);
    if (action === 'ban') await ban(tx, user, report, removeContent);

    const status = action === 'dismiss' ? 'dismissed' : 'actioned';
    await closeReportsOn(tx, report.targetId, status);
    await announceQueue(tx, report);
    return reportOf({...report, status});
  });

export async function previewBan(ctx, user, reportId) {
  const report = await findReport(ctx, user, reportId);
  if (!report.authorId) throw new Refusal('not_found');
  return previewDeparture(ctx, report.authorId, scopeOf(report));
}

export const purgeExpiredReports = ctx =>
  ctx.db.deleteFrom('reports').where('expiresAt', '<=', ctx.now()).execute();
