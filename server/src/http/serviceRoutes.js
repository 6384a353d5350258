import {crashSchema} from '#core/schemas/service';
import {readHealth} from '../service/health.js';
import {PUBLIC} from './guard.js';

const CRASH_BYTES = 4 * 1024;

export async function serviceRoutes(app, {ctx}) {
  app.get('/health', {config: PUBLIC, schema: {summary: 'Check the database'}}, request =>
    readHealth(ctx, request),
  );

  app.get('/openapi.json', {config: PUBLIC, schema: {summary: 'Describe the API'}}, () =>
    app.swagger(),
  );

  app.get('/config', {config: PUBLIC, schema: {summary: 'Read what the app must know'}}, () => ({
    mapTilesUrl: ctx.settings.mapTilesUrl,
    mapAttribution: ctx.settings.mapAttribution,
    mailIsPrinted: !ctx.settings.smtpUrl,
    minAppVersion: ctx.settings.minAppVersion,
    contactEmail: ctx.settings.contactEmail,
  }));

  app.post(
    '/crashes',
    {
      config: PUBLIC,
      bodyLimit: CRASH_BYTES,
      schema: {summary: 'Log an error that the app did not catch', body: crashSchema},
    },
    ({body}, reply) => {
      ctx.log.warn({crash: body}, 'The app met an error that it did not catch.');
      return reply.code(204).send();
    },
  );
}
