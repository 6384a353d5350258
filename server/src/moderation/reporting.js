import {randomUUID} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {isBlocking} from '../blocks/access.js';
import {IS_CENTRAL} from '../communities/queues.js';
import {findMember} from '../communities/records.js';
import {countRows} from '../db/countRows.js';
import {notifyOfQueue} from '../notices/notify.js';
import {lockUser} from '../users/records.js';
import {announceQueue} from './queue.js';
import {reportOf, selectReports} from './records.js';
import {describeSource, TARGETS} from './targets.js';

async function findTarget(tx, user, {targetType, targetId}) {
  const target = await TARGETS[targetType].find(tx, user, targetId);
  if (!target?.text) throw new Refusal('not_found');
  if (target.authorId === user.id) throw new Refusal('forbidden');
  return target;
}

async function isByAdmin(tx, {communityId, authorId}) {
  const member = communityId && authorId && (await findMember(tx, communityId, authorId));
  return ['admin', 'moderator'].includes(member?.role);
}

async function tellModerators(tx, reportId, reporterId) {
  const report = await selectReports(tx.db)
    .select(IS_CENTRAL.as('isCentral'))
    .where('reports.id', '=', reportId)
    .executeTakeFirst();
  const {communityId = null, communityName: title} = report.isCentral ? {} : report;
  const others = (await announceQueue(tx, report)).filter(id => id !== reporterId);
  await notifyOfQueue(tx, others, {type: 'reported', communityId, title});
}

/** Whether the user has already reported this target, and whether they block it, if it is a person. */
export async function readOwnActions(ctx, user, targetId) {
  const reports = ctx.db.selectFrom('reports').where(eb => eb.and({reporterId: user.id, targetId}));
  return {
    isReported: (await countRows(reports)) > 0,
    isBlocked: await isBlocking(ctx, user.id, targetId),
  };
}

export const fileReport = (ctx, user, complaint) =>
  ctx.transact(async tx => {
    const target = await findTarget(tx, user, complaint);
    const author = target.authorId && (await lockUser(tx, {id: target.authorId}));
    const {targetType, targetId, reason, note, sourceType, sourceId} = complaint;
    const hasSource = targetType === 'user' && sourceType && sourceId;
    const report = await tx.db
      .insertInto('reports')
      .values({
        id: randomUUID(),
        reporterId: user.id,
        targetType,
        targetId,
        authorId: author?.id ?? null,
        communityId: target.communityId,
        aboutAdmin: Number(await isByAdmin(tx, target)),
        text: target.text,
        imageUrls: target.imageUrls,
        ...(hasSource && {sourceType, sourceText: await describeSource(tx, user, complaint)}),
        reason,
        note: note || null,
        status: 'open',
        createdAt: tx.now(),
      })
      .onConflict(conflict => conflict.columns(['reporterId', 'targetId']).doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!report) throw new Refusal('already_reported');
    await tellModerators(tx, report.id, user.id);
    return {...reportOf(report), reporterId: user.id};
  });
