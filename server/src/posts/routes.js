import {idParams, pageQuery} from '#core/schemas/common';
import {postSchema} from '#core/schemas/communities';
import {listPosts} from './feed.js';
import {createPost, deletePost} from './posting.js';

export async function postRoutes(app, {ctx}) {
  app.get(
    '/communities/:id/posts',
    {schema: {summary: "List a community's posts", params: idParams, querystring: pageQuery}},
    ({user, params, query}) => listPosts(ctx, user, params.id, query),
  );

  app.post(
    '/communities/:id/posts',
    {schema: {summary: 'Write a post', params: idParams, body: postSchema}},
    async ({user, params, body}, reply) =>
      reply.code(201).send(await createPost(ctx, user, params.id, body)),
  );

  app.delete(
    '/posts/:id',
    {schema: {summary: 'Delete my post, or remove one as an admin', params: idParams}},
    async ({user, params}, reply) => {
      await deletePost(ctx, user, params.id);
      return reply.code(204).send();
    },
  );
}
