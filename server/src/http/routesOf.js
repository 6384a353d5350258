import {NO_CONTENT} from './replySchemas.js';

/**
 * Gives `route('GET /path', options, handle)`. Besides Fastify's parts of a schema, `options` has
 * `reply`, the schema of what `handle(request, reply)` gives, and its `status`. With no `reply` the
 * answer is a 204.
 */
export const routesOf =
  app =>
  (
    name,
    {reply: replySchema, status = replySchema ? 200 : 204, config, onRequest, ...schema},
    handle,
  ) => {
    const [method, url] = name.split(' ');
    app.route({
      method,
      url,
      config,
      onRequest,
      schema: {...schema, response: replySchema ? {[status]: replySchema} : NO_CONTENT},
      async handler(request, reply) {
        const body = await handle(request, reply);
        return reply.code(status).send(replySchema && body);
      },
    });
  };
