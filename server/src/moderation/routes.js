import {idParams, pageQuery, userParams} from '#core/schemas/common';
import {queueQuery, reportSchema, resolutionSchema} from '#core/schemas/moderation';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {DEPARTURE} from '../members/previewDeparture.js';
import {PERSON} from '../users/records.js';
import {listQueue} from './queue.js';
import {OWN_REPORT, QUEUE_ITEM, REPORT} from './records.js';
import {fileReport, readOwnActions} from './reporting.js';
import {previewBan, resolveReport} from './resolving.js';
import {liftSuspension, listSuspensions} from './suspensions.js';

const OWN_ACTIONS = shape.record({isReported: shape.flag, isBlocked: shape.flag});
const SUSPENSION = shape.record({userId: shape.id, user: PERSON, suspendedAt: shape.time});

export async function moderationRoutes(app, {ctx}) {
  const route = routesOf(app);

  route(
    'POST /reports',
    {
      summary: 'Report a person, post, message or plan',
      body: reportSchema,
      reply: OWN_REPORT,
      status: 201,
    },
    ({user, body}) => fileReport(ctx, user, body),
  );
  route(
    'GET /me/safety/:id',
    {
      summary: 'Learn whether I reported or blocked something',
      params: idParams,
      reply: OWN_ACTIONS,
    },
    ({user, params}) => readOwnActions(ctx, user, params.id),
  );

  route(
    'GET /reports',
    {
      summary: "List a community's queue, or the central one",
      querystring: queueQuery,
      reply: shape.page(QUEUE_ITEM),
    },
    ({user, query}) => listQueue(ctx, user, query),
  );
  route(
    'GET /reports/:id/departure',
    {
      summary: "Count what would follow from banning a report's author",
      params: idParams,
      reply: DEPARTURE,
    },
    ({user, params}) => previewBan(ctx, user, params.id),
  );
  route(
    'POST /reports/:id/resolve',
    {
      summary: 'Dismiss a report, or act on it',
      params: idParams,
      body: resolutionSchema,
      reply: REPORT,
    },
    ({user, params, body}) => resolveReport(ctx, user, params.id, body),
  );

  route(
    'GET /suspensions',
    {summary: 'List suspended accounts', querystring: pageQuery, reply: shape.page(SUSPENSION)},
    ({user, query}) => listSuspensions(ctx, user, query),
  );
  route(
    'DELETE /suspensions/:userId',
    {summary: 'Lift a suspension', params: userParams},
    ({user, params}) => liftSuspension(ctx, user, params.userId),
  );
}
