import {crashSchema} from '#core/schemas/service';
import {PUBLIC} from '../http/guard.js';
import {IDEMPOTENT} from '../http/replayWrites.js';
import {NO_CONTENT, shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {readHealth} from './health.js';

const CRASH_BYTES = 4 * 1024;

const HEALTH = shape.record(
  {ok: shape.flag},
  {proxy: shape.record({address: shape.text, isForwarding: shape.flag, isTrusted: shape.flag})},
);

const SETTING = shape.orNull(shape.text);
const CONFIG = shape.record({
  mapTilesUrl: SETTING,
  mapAttribution: SETTING,
  mailIsPrinted: shape.flag,
  minAppVersion: SETTING,
  contactEmail: SETTING,
});

export async function serviceRoutes(app, {ctx}) {
  const route = (name, summary, reply, handle) =>
    routesOf(app)(name, {config: PUBLIC, summary, reply}, handle);

  route('GET /health', 'Check the database', HEALTH, request => readHealth(ctx, request));
  route('GET /openapi.json', 'Describe the API', {type: 'object', additionalProperties: true}, () =>
    app.swagger(),
  );
  route('GET /config', 'Read what the app must know', CONFIG, () => ({
    mapTilesUrl: ctx.settings.mapTilesUrl,
    mapAttribution: ctx.settings.mapAttribution,
    mailIsPrinted: !ctx.settings.smtpUrl,
    minAppVersion: ctx.settings.minAppVersion,
    contactEmail: ctx.settings.contactEmail,
  }));

  app.post(
    '/crashes',
    {
      config: {...PUBLIC, ...IDEMPOTENT},
      bodyLimit: CRASH_BYTES,
      schema: {
        summary: 'Log an error that the app did not catch',
        body: crashSchema,
        response: NO_CONTENT,
      },
    },
    ({body}, reply) => {
      ctx.log.warn({crash: body}, 'The app met an error that it did not catch.');
      return reply.code(204).send();
    },
  );
}
