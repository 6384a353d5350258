import {Refusal} from '#core/refusals';
import {endSessions} from '../accounts/sessions.js';
import {lockUser} from '../accounts/users.js';
import {banMember} from '../communities/administration.js';
import {lockCommunityRows} from '../communities/locks.js';
import {withdrawEverywhere} from '../communities/withdrawEverywhere.js';
import {findReport} from './access.js';
import {reportOf} from './records.js';
import {TARGETS} from './targets.js';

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
    .set({status})
    .where(eb => eb.and({targetId, status: 'open'}))
    .execute();

async function suspend(tx, userId) {
  await tx.db.updateTable('users').set({suspendedAt: tx.now()}).where('id', '=', userId).execute();
  await withdrawEverywhere(tx, userId);
  await endSessions(tx, userId);
}

async function removeContent(tx, {targetType, contentId}) {
  if (contentId) await TARGETS[targetType].remove(tx, contentId);
}

async function ban(tx, moderator, report) {
  if (!report.authorId) throw new Refusal('not_found');
  // The reports close now, so there is no later chance to remove it. It goes first, so that the
  // notices of a plan that the ban cancels do not quote its text.
  await removeContent(tx, report);
  if (report.isCentral) await suspend(tx, report.authorId);
  else await banMember(tx, moderator, report.communityId, report.authorId);
}

/** Takes the action, and closes every open report on the same target. */
export const resolveReport = (ctx, user, reportId, action) =>
  ctx.transact(async tx => {
    const report = await lockReport(tx, user, reportId);
    if (action === 'remove' && report.targetType === 'user') throw new Refusal('forbidden');
    if (action === 'remove') await removeContent(tx, report);
    if (action === 'ban') await ban(tx, user, report);

    const status = action === 'dismiss' ? 'dismissed' : 'actioned';
    await closeReportsOn(tx, report.targetId, status);
    return reportOf({...report, status});
  });
