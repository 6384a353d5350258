import {Refusal} from '#core/refusals';
import {sendAppPage} from '../http/browserBuild.js';
import {previewTags} from './preview.js';

const APP_ID = 'app.localplans';
const OPTIONS = {schema: {hide: true}};

/** A shared link's page, and the two files that let the phone apps claim such links. */
export async function linkRoutes(app, {ctx}) {
  const {androidCertSha256, appleTeamId} = ctx.settings;

  app.get('/p/:slug', OPTIONS, async ({params}, reply) => {
    const tags = await previewTags(ctx, params.slug);
    reply.code(tags ? 200 : 404).header('x-robots-tag', 'noindex');
    return sendAppPage(reply, tags ?? '');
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
