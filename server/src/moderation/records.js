import {REPORT_ACTIONS, REPORT_GROUNDS, REPORT_SOURCES, REPORT_TARGETS} from '#core/choices';
import {toIso} from '#core/time';
import {shape} from '../http/replySchemas.js';
import {withPass} from '../uploads/lifetime.js';
import {PERSON, personOf} from '../users/records.js';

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
    .leftJoin('messages as said', 'said.id', 'reports.targetId')
    .leftJoin('plans as chat', 'chat.id', 'said.planId')
    .selectAll('reports')
    .select(['chat.title as planTitle', 'posts.imageUrls as postedImageUrls'])
    .select(['communities.name as communityName', 'memberships.status as authorStatus'])
    .select(['users.displayName', 'users.photoUrl', 'users.suspendedAt'])
    .select(eb => eb.fn.coalesce('posts.id', 'messages.id', 'plans.id').as('contentId'));

const REPORT_FIELDS = {
  id: shape.id,
  targetType: shape.choice(...REPORT_TARGETS),
  targetId: shape.id,
  communityId: shape.orNull(shape.id),
  reason: shape.choice(...REPORT_GROUNDS),
  note: shape.orNull(shape.text),
  status: shape.choice('open', 'dismissed', 'actioned'),
  createdAt: shape.time,
};

export const REPORT = shape.record(REPORT_FIELDS);

export const OWN_REPORT = shape.record({...REPORT_FIELDS, reporterId: shape.id});

export const QUEUE_ITEM = shape.record({
  ...REPORT_FIELDS,
  communityName: shape.orNull(shape.text),
  planTitle: shape.orNull(shape.text),
  author: shape.orNull(PERSON),
  text: shape.text,
  imageUrls: shape.list(shape.text),
  targetGone: shape.flag,
  actions: shape.list(shape.choice(...REPORT_ACTIONS)),
  reportCount: shape.integer,
  reasons: shape.list(REPORT_FIELDS.reason),
  notes: shape.list(shape.text),
  sources: shape.list(shape.record({type: shape.choice(...REPORT_SOURCES), text: shape.text})),
});

const MOST_QUOTED = 10;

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

const distinct = values => [...new Set(values)].filter(Boolean).slice(0, MOST_QUOTED);

/** `row` is a target's oldest open report, and `reports` are all of them. */
export function queueItemOf(ctx, row, reports, actions) {
  const isStillShown = url => url === row.photoUrl || row.postedImageUrls?.includes(url);
  const sourceOf = text => ({
    type: reports.find(({sourceText}) => sourceText === text).sourceType,
    text,
  });
  return {
    ...reportOf(row),
    communityName: row.communityName,
    planTitle: row.planTitle,
    author: personOf(row.authorId, row),
    // A plan or a name can be edited between two reports.
    text: distinct(reports.map(({text}) => text)).join('\n\n'),
    imageUrls: distinct(reports.flatMap(({imageUrls}) => JSON.parse(imageUrls))).map(url =>
      isStillShown(url) ? url : withPass(ctx, url),
    ),
    targetGone: !(row.targetType === 'user' ? row.authorId : row.contentId),
    actions,
    reportCount: reports.length,
    reasons: distinct(reports.map(({reason}) => reason)),
    notes: distinct(reports.map(({note}) => note)),
    sources: distinct(reports.map(({sourceText}) => sourceText)).map(sourceOf),
  };
}
