// Which queue holds a report, and who may see or resolve it. The conditions apply to `selectReports`.
import {sql} from 'kysely';
import {Refusal} from '#core/refusals';
import {assertAdmin, findCommunity} from '../communities/access.js';
import {findAdmins, IS_CENTRAL} from '../communities/queues.js';
import {isAmong} from '../db/isAmong.js';
import {isCentralModerator} from '../users/records.js';
import {selectReports} from './records.js';

const selectForModerator = (ctx, user) =>
  selectReports(ctx.db).where('reports.authorId', 'is distinct from', user.id);

/** With no `communityId`, the queue is the central one. */
export async function assertRunsQueue(ctx, user, communityId) {
  if (communityId) assertAdmin(await findCommunity(ctx, user, communityId));
  else if (!isCentralModerator(ctx, user)) throw new Refusal('forbidden');
}

// The `|| ''` keeps the database from searching by status, when a target has far fewer reports.
const IS_FIRST_ON_ITS_TARGET = sql`not exists (
  select 1 from reports as earlier
  where earlier."targetId" = reports."targetId" and earlier.status || '' = 'open'
    and (earlier."createdAt", earlier.id) < (reports."createdAt", reports.id)
)`;

/** Gives `{reports}`, the query for each target's oldest open report, without those about the user. */
export async function openQueue(ctx, user, communityId) {
  await assertRunsQueue(ctx, user, communityId);
  const open = selectForModerator(ctx, user).where('reports.status', '=', 'open');
  const inQueue = communityId
    ? open.where('reports.communityId', '=', communityId).where(sql`not ${IS_CENTRAL}`)
    : open.where(IS_CENTRAL);
  return {reports: inQueue.where(IS_FIRST_ON_ITS_TARGET)};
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

/** The ids of those who can act on a report. */
export async function findModeratorIds(ctx, {isCentral, communityId, authorId}) {
  const central = ctx.db
    .selectFrom('users')
    .select('id as userId')
    .where(isAmong(ctx, 'email', ctx.settings.moderatorEmails))
    .where('suspendedAt', 'is', null);
  const moderators = await (isCentral ? central.execute() : findAdmins(ctx, [communityId]));
  return moderators.map(({userId}) => userId).filter(userId => userId !== authorId);
}
