import {readMarkSchema} from '#core/schemas/common';
import {noticesQuery} from '#core/schemas/plans';
import {IDEMPOTENT} from '../http/replayWrites.js';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {listNotices, markNoticesRead} from './listNotices.js';
import {NOTICE} from './records.js';

const NOTICES = shape.page(NOTICE, {latestSeq: shape.integer, readSeq: shape.integer});

export async function noticeRoutes(app, {ctx}) {
  const route = routesOf(app);

  route(
    'GET /me/notices',
    {summary: 'List my notices', querystring: noticesQuery, reply: NOTICES},
    ({user, query}) => listNotices(ctx, user, query),
  );
  route(
    'PUT /me/notices/read',
    {summary: 'Mark my notices as read', body: readMarkSchema, config: IDEMPOTENT},
    ({user, body}) => markNoticesRead(ctx, user, body.seq),
  );
}
