import fastifyMultipart from '@fastify/multipart';
import {object} from 'yup';
import {matching, required} from '#core/schemas/fields';
import {BEFORE_PROFILE, PUBLIC} from '../http/guard.js';
import {receiveFile} from './receiveFile.js';
import {reencode} from './reencode.js';
import {assertQuotaLeft, readImage, storeImage} from './store.js';

const nameParams = object({name: required(matching(/^[\w-]+\.jpg$/))});

export async function uploadRoutes(app, {ctx}) {
  await app.register(fastifyMultipart);

  app.post(
    '/uploads',
    {
      config: BEFORE_PROFILE,
      schema: {summary: 'Upload an image', consumes: ['multipart/form-data']},
    },
    async request => {
      await assertQuotaLeft(ctx, request.user.id);
      const image = await receiveFile(request, reencode);
      return {url: await storeImage(ctx, request.user.id, image)};
    },
  );

  app.get(
    '/uploads/:name',
    {config: PUBLIC, schema: {summary: 'Read an image', params: nameParams}},
    async ({params}, reply) => {
      const image = await readImage(ctx, `/uploads/${params.name}`);
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return reply.type('image/jpeg').send(image);
    },
  );
}
