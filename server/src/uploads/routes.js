import fastifyMultipart from '@fastify/multipart';
import {object} from 'yup';
import {matching, required} from '#core/schemas/fields';
import {BEFORE_PROFILE, PUBLIC} from '../http/guard.js';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {receiveFile} from './receiveFile.js';
import {reencode} from './reencode.js';
import {assertQuotaLeft, readImage, storeImage} from './store.js';

const nameParams = object({name: required(matching(/^[\w-]+\.jpg$/))});

const passQuery = object({pass: matching(/^[\w.-]{1,100}$/)});

export async function uploadRoutes(app, {ctx}) {
  await app.register(fastifyMultipart);
  const route = routesOf(app);

  route(
    'POST /uploads',
    {
      config: BEFORE_PROFILE,
      summary: 'Upload an image',
      consumes: ['multipart/form-data'],
      reply: shape.record({url: shape.text}),
    },
    async request => {
      await assertQuotaLeft(ctx, request.user.id);
      const image = await receiveFile(request, reencode);
      return {url: await storeImage(ctx, request.user.id, image)};
    },
  );

  route(
    'GET /uploads/:name',
    {
      config: PUBLIC,
      summary: 'Read an image',
      params: nameParams,
      querystring: passQuery,
      reply: {content: {'image/jpeg': {schema: {type: 'string', format: 'binary'}}}},
    },
    async ({params, query}, reply) => {
      const image = await readImage(ctx, `/uploads/${params.name}`, query.pass);
      // Private, or a proxy would go on serving an image that was taken down.
      reply.type('image/jpeg').header('cache-control', 'private, max-age=86400');
      return image;
    },
  );
}
