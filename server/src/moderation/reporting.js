import {randomUUID} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {lockUser} from '../accounts/users.js';
import {findMember} from '../communities/records.js';
import {reportOf} from './records.js';
import {TARGETS} from './targets.js';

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

export const fileReport = (ctx, user, complaint) =>
  ctx.transact(async tx => {
    const target = await findTarget(tx, user, complaint);
    const author = target.authorId && (await lockUser(tx, {id: target.authorId}));
    const {targetType, targetId, reason, note} = complaint;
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
        reason,
        note: note || null,
        status: 'open',
        createdAt: tx.now(),
      })
      .onConflict(conflict => conflict.columns(['reporterId', 'targetId']).doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!report) throw new Refusal('already_reported');
    return {...reportOf(report), reporterId: user.id};
  });
