import {Refusal} from '#core/refusals';

/** Route options. A route with neither needs a signed-in user who has saved a profile. */
export const PUBLIC = {access: 'public'};
export const BEFORE_PROFILE = {access: 'account'};

export const bearerTokenOf = ({headers}) => /^Bearer (.+)/i.exec(headers.authorization ?? '')?.[1];

/** Sets `request.user`, or refuses, before any body is read. */
export function guardRoutes(app, authenticate) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    if (access === PUBLIC.access) return;
    request.user = await authenticate(bearerTokenOf(request));
    if (!request.user.hasProfile && access !== BEFORE_PROFILE.access) {
      throw new Refusal('profile_required');
    }
  });
}
