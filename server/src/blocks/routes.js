import {pageQuery, userParams} from '#core/schemas/common';
import {addBlock, liftBlock, listBlocks} from './blocking.js';

export async function blockRoutes(app, {ctx}) {
  app.get(
    '/me/blocks',
    {schema: {summary: 'List the people that I block', querystring: pageQuery}},
    ({user, query}) => listBlocks(ctx, user, query),
  );

  app.put(
    '/me/blocks/:userId',
    {schema: {summary: 'Block someone', params: userParams}},
    async ({user, params}, reply) => {
      await addBlock(ctx, user, params.userId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/blocks/:userId',
    {schema: {summary: 'Unblock someone', params: userParams}},
    async ({user, params}, reply) => {
      await liftBlock(ctx, user, params.userId);
      return reply.code(204).send();
    },
  );
}
