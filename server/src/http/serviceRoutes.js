import {sql} from 'kysely';
import {PUBLIC} from './guard.js';

export async function serviceRoutes(app, {ctx}) {
  app.get('/health', {config: PUBLIC, schema: {summary: 'Check the database'}}, async () => {
    await sql`select 1`.execute(ctx.db);
    return {ok: true};
  });

  app.get('/openapi.json', {config: PUBLIC, schema: {summary: 'Describe the API'}}, () =>
    app.swagger(),
  );

  app.get('/config', {config: PUBLIC, schema: {summary: 'Read what the app must know'}}, () => ({
    mapTilesUrl: ctx.settings.mapTilesUrl,
    mapAttribution: ctx.settings.mapAttribution,
    mailIsPrinted: !ctx.settings.smtpUrl,
  }));
}
