import {changesQuery} from '#core/schemas/chat';
import {idParams, pageQuery, readMarkSchema} from '#core/schemas/common';
import {IDEMPOTENT} from '../http/replayWrites.js';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {listChanges, listMessages} from './history.js';
import {MESSAGE} from './records.js';
import {deleteMessage} from './removing.js';
import {markChatRead} from './unread.js';

const HISTORY = shape.page(MESSAGE, {revision: shape.integer});
const CHANGES = shape.record({
  items: shape.list(MESSAGE),
  truncated: shape.flag,
  revision: shape.integer,
});

export async function chatRoutes(app, {ctx}) {
  const route = routesOf(app);

  route(
    'GET /plans/:id/messages',
    {summary: "List a plan's messages", params: idParams, querystring: pageQuery, reply: HISTORY},
    ({user, params, query}) => listMessages(ctx, user, params.id, query),
  );
  route(
    'GET /plans/:id/messages/changes',
    {
      summary: 'List what changed in a chat',
      params: idParams,
      querystring: changesQuery,
      reply: CHANGES,
    },
    ({user, params, query}) => listChanges(ctx, user, params.id, query),
  );
  route(
    'PUT /plans/:id/messages/read',
    {summary: 'Mark a chat as read', params: idParams, body: readMarkSchema, config: IDEMPOTENT},
    ({user, params, body}) => markChatRead(ctx, user, params.id, body.seq),
  );
  route('DELETE /messages/:id', {summary: 'Delete a message', params: idParams}, ({user, params}) =>
    deleteMessage(ctx, user, params.id),
  );
}
