import {isAmong} from '../db/isAmong.js';
import {ascending, readPage} from '../db/paging.js';
import {announce, rooms} from '../live/createLive.js';
import {actionsOn, findModeratorIds, openQueue} from './access.js';
import {queueItemOf} from './records.js';

const OLDEST_FIRST = [ascending('reports.createdAt', 'number'), ascending('reports.id', 'string')];

export async function listQueue(ctx, user, {communityId, ...page}) {
  const {reports} = await openQueue(ctx, user, communityId);
  const {items, nextCursor} = await readPage(reports, OLDEST_FIRST, page);
  const onTargets = await ctx.db
    .selectFrom('reports')
    .selectAll()
    .where(
      isAmong(
        ctx,
        'targetId',
        items.map(({targetId}) => targetId),
      ),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const openOn = ({targetId}) =>
    onTargets.filter(report => report.targetId === targetId && report.status === 'open');
  return {
    items: items.map(row => queueItemOf(ctx, row, openOn(row), actionsOn(row, !communityId))),
    nextCursor,
  };
}

/** Tells those who can act on the report that their queue has changed, and gives their ids. */
export async function announceQueue(tx, report) {
  const userIds = await findModeratorIds(tx, report);
  const communityId = report.isCentral ? null : report.communityId;
  announce(tx, {to: userIds.map(rooms.user), event: 'reports:changed', payload: {communityId}});
  return userIds;
}
