import {toIso} from '#core/time';
import {personOf} from '../accounts/person.js';

/** Joins the reported row of `table`, unless it was deleted or removed. */
const withTarget = (table, column, value) => query =>
  query.leftJoin(table, join =>
    join.onRef(`${table}.id`, '=', 'reports.targetId').on(`${table}.${column}`, '=', value),
  );

/** Reports, with their community, their author as `users`, and the author's `memberships` row. */
export const selectReports = db =>
  db
    .selectFrom('reports')
    .leftJoin('communities', 'communities.id', 'reports.communityId')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.communityId', '=', 'reports.communityId')
        .onRef('memberships.userId', '=', 'reports.authorId'),
    )
    .leftJoin('users', 'users.id', 'reports.authorId')
    .$call(withTarget('posts', 'status', 'visible'))
    .$call(withTarget('messages', 'status', 'visible'))
    .$call(withTarget('plans', 'removedByModerator', 0))
    .selectAll('reports')
    .select(['communities.name as communityName', 'memberships.status as authorStatus'])
    .select(['users.displayName', 'users.photoUrl', 'users.suspendedAt', 'posts.imageUrls'])
    .select(eb => eb.fn.coalesce('posts.id', 'messages.id', 'plans.id').as('contentId'));

/** It never names the reporter. */
export const reportOf = row => ({
  id: row.id,
  targetType: row.targetType,
  targetId: row.targetId,
  communityId: row.communityId,
  reason: row.reason,
  note: row.note,
  status: row.status,
  createdAt: toIso(row.createdAt),
});

export const queueItemOf = (row, actions) => ({
  ...reportOf(row),
  communityName: row.communityName,
  author: personOf(row.authorId, row),
  text: row.text,
  imageUrls: JSON.parse(row.imageUrls ?? '[]'),
  targetGone: !(row.targetType === 'user' ? row.authorId : row.contentId),
  actions,
});
