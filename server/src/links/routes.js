import {Refusal} from '#core/refusals';
import {slugParams} from '#core/schemas/plans';
import {sendAppPage} from '../http/browserBuild.js';
import {PUBLIC} from '../http/guard.js';
import {languageOf} from '../http/languageOf.js';
import {routesOf} from '../http/routesOf.js';
import {linkMarkup, previewTags} from './linkPage.js';
import {findPreview, PREVIEW} from './preview.js';

const APP_ID = 'app.localplans';
const OPTIONS = {schema: {hide: true}};

export async function previewRoutes(app, {ctx}) {
  routesOf(app)(
    'GET /links/:slug',
    {
      config: PUBLIC,
      summary: 'Read what a shared link shows before sign-in',
      params: slugParams,
      reply: PREVIEW,
    },
    async ({params}) => {
      const found = await findPreview(ctx, params.slug);
      if (!found) throw new Refusal('plan_not_found');
      return found.preview;
    },
  );
}

/** A shared link's page, and the two files that let the phone apps claim such links. */
export async function linkRoutes(app, {ctx}) {
  const {androidCertSha256, appleTeamId} = ctx.settings;

  app.get('/p/*', OPTIONS, async ({params, headers}, reply) => {
    const found = await findPreview(ctx, params['*']);
    reply.headers({'x-robots-tag': 'noindex', vary: 'accept-language'});
    if (!found) return sendAppPage(reply.code(404));
    return sendAppPage(reply, {
      // A preview is fetched once for a whole chat, so the organizer's language is the best guess.
      head: previewTags(ctx.settings, found.preview, found.language ?? 'es'),
      body: linkMarkup(found.preview, languageOf(headers)),
    });
  });

  app.get('/.well-known/assetlinks.json', OPTIONS, async () => {
    if (!androidCertSha256.length) throw new Refusal('not_found');
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: androidCertSha256,
    };
    return [{relation: ['delegate_permission/common.handle_all_urls'], target}];
  });

  app.get('/.well-known/apple-app-site-association', OPTIONS, async () => {
    if (!appleTeamId) throw new Refusal('not_found');
    const claim = {appIDs: [`${appleTeamId}.${APP_ID}`], components: [{'/': '/p/*'}]};
    return {applinks: {details: [claim]}};
  });
}
