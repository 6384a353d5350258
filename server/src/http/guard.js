import {Refusal} from '#core/refusals';
import {authenticate} from '../accounts/accessTokens.js';

/** Route options. A route with neither needs a signed-in user who has saved a profile. */
export const PUBLIC = {access: 'public'};
export const BEFORE_PROFILE = {access: 'account'};

/** Sets `request.user`, or refuses, before any body is read. */
export function guardRoutes(app, ctx) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    if (access === PUBLIC.access) return;
    const token = /^Bearer (.+)/i.exec(request.headers.authorization ?? '')?.[1];
    request.user = await authenticate(ctx, token);
    if (!request.user.hasProfile && access !== BEFORE_PROFILE.access) {
      throw new Refusal('profile_required');
    }
  });
}
