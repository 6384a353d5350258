import {changesQuery} from '#core/schemas/chat';
import {idParams, pageQuery} from '#core/schemas/common';
import {listChanges, listMessages} from './history.js';
import {deleteMessage} from './removing.js';

export async function chatRoutes(app, {ctx}) {
  app.get(
    '/plans/:id/messages',
    {schema: {summary: "List a plan's messages", params: idParams, querystring: pageQuery}},
    ({user, params, query}) => listMessages(ctx, user, params.id, query),
  );

  app.get(
    '/plans/:id/messages/changes',
    {schema: {summary: 'List what changed in a chat', params: idParams, querystring: changesQuery}},
    ({user, params, query}) => listChanges(ctx, user, params.id, query),
  );

  app.delete(
    '/messages/:id',
    {schema: {summary: 'Delete a message', params: idParams}},
    async ({user, params}, reply) => {
      await deleteMessage(ctx, user, params.id);
      return reply.code(204).send();
    },
  );
}
