import {idParams} from '#core/schemas/common';
import {postSchema, postsQuery} from '#core/schemas/communities';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {listPosts} from './feed.js';
import {createPost, deletePost} from './posting.js';
import {POST} from './records.js';

const FEED = shape.page(POST, {}, {blockedCount: shape.integer});

export async function postRoutes(app, {ctx}) {
  const route = routesOf(app);

  route(
    'GET /communities/:id/posts',
    {summary: "List a community's posts", params: idParams, querystring: postsQuery, reply: FEED},
    ({user, params, query}) => listPosts(ctx, user, params.id, query),
  );
  route(
    'POST /communities/:id/posts',
    {summary: 'Write a post', params: idParams, body: postSchema, reply: POST, status: 201},
    ({user, params, body}) => createPost(ctx, user, params.id, body),
  );
  route(
    'DELETE /posts/:id',
    {summary: 'Delete my post, or remove one as an admin', params: idParams},
    ({user, params}) => deletePost(ctx, user, params.id),
  );
}
