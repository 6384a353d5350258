// Which queue holds a report, and who may see or resolve it. The conditions apply to `selectReports`.
import {sql} from 'kysely';
import {Refusal} from '#core/refusals';
import {isCentralModerator} from '../accounts/users.js';
import {assertAdmin, findCommunity} from '../communities/access.js';
import {selectReports} from './records.js';

// Never null, so every report is in exactly one queue. The last term keeps a target's open reports
// together, or demoting its author would let the community close the central ones too.
const IS_CENTRAL = sql`(
  reports."communityId" is null
  or communities."archivedAt" is not null
  or coalesce(memberships.role, 'member') <> 'member'
  or exists (
    select 1 from reports as peers
    where peers."targetId" = reports."targetId" and peers.status = 'open' and peers."aboutAdmin" = 1
  )
)`;

const selectForModerator = (ctx, user) =>
  selectReports(ctx.db).where('reports.authorId', 'is distinct from', user.id);

/** With no `communityId`, the queue is the central one. */
async function assertRunsQueue(ctx, user, communityId) {
  if (communityId) assertAdmin(await findCommunity(ctx, user, communityId));
  else if (!isCentralModerator(ctx, user)) throw new Refusal('forbidden');
}

/** Gives `{reports}`, the query for a queue's open reports, without those about the user. */
export async function openQueue(ctx, user, communityId) {
  await assertRunsQueue(ctx, user, communityId);
  const open = selectForModerator(ctx, user).where('reports.status', '=', 'open');
  return {
    reports: communityId
      ? open.where('reports.communityId', '=', communityId).where(sql`not ${IS_CENTRAL}`)
      : open.where(IS_CENTRAL),
  };
}

/** A report in a queue that the user runs, with `isCentral`. One about themselves is not found. */
export async function findReport(ctx, user, reportId) {
  const report = await selectForModerator(ctx, user)
    .select(IS_CENTRAL.as('isCentral'))
    .where('reports.id', '=', reportId)
    .executeTakeFirst();
  if (!report) throw new Refusal('not_found');
  if (report.status !== 'open') throw new Refusal('report_closed');
  await assertRunsQueue(ctx, user, report.isCentral ? null : report.communityId);
  return report;
}

/** The actions that would change something. */
export function actionsOn(report, isCentral) {
  const isOut = report.suspendedAt !== null || (!isCentral && report.authorStatus === 'banned');
  const canBan = report.authorId && !isOut;
  return ['dismiss', report.contentId && 'remove', canBan && 'ban'].filter(Boolean);
}
