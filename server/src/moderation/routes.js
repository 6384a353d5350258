import {idParams} from '#core/schemas/common';
import {queueQuery, reportSchema, resolutionSchema} from '#core/schemas/moderation';
import {listQueue} from './queue.js';
import {fileReport} from './reporting.js';
import {resolveReport} from './resolving.js';

export async function moderationRoutes(app, {ctx}) {
  app.post(
    '/reports',
    {schema: {summary: 'Report a person, post, message or plan', body: reportSchema}},
    async ({user, body}, reply) => reply.code(201).send(await fileReport(ctx, user, body)),
  );

  app.get(
    '/reports',
    {
      schema: {
        summary: "List a community's open reports, or the central queue",
        querystring: queueQuery,
      },
    },
    ({user, query}) => listQueue(ctx, user, query),
  );

  app.post(
    '/reports/:id/resolve',
    {schema: {summary: 'Dismiss a report, or act on it', params: idParams, body: resolutionSchema}},
    ({user, params, body}) => resolveReport(ctx, user, params.id, body.action),
  );
}
