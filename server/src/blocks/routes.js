import {pageQuery, userParams} from '#core/schemas/common';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {PERSON} from '../users/records.js';
import {addBlock, liftBlock, listBlocks} from './blocking.js';

const BLOCK = shape.record({
  blockerId: shape.id,
  blockedId: shape.id,
  user: PERSON,
  createdAt: shape.time,
});

export async function blockRoutes(app, {ctx}) {
  const route = routesOf(app);

  route(
    'GET /me/blocks',
    {summary: 'List the people that I block', querystring: pageQuery, reply: shape.page(BLOCK)},
    ({user, query}) => listBlocks(ctx, user, query),
  );
  route(
    'PUT /me/blocks/:userId',
    {summary: 'Block someone', params: userParams},
    ({user, params}) => addBlock(ctx, user, params.userId),
  );
  route(
    'DELETE /me/blocks/:userId',
    {summary: 'Unblock someone', params: userParams},
    ({user, params}) => liftBlock(ctx, user, params.userId),
  );
}
