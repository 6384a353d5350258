/** Routes with a budget of their own. Any other draws on a general one. */
export const ROUTE_BUDGETS = {
  'POST /auth/signup': 'codes',
  'POST /auth/code/request': 'codes',
  'POST /auth/code/verify': 'proofs',
  'POST /auth/signin': 'proofs',
  'POST /auth/password/reset': 'proofs',
  'POST /me/email': 'addresses',
  'POST /uploads': 'uploads',
  'POST /communities': 'communities',
  'POST /communities/:id/posts': 'posts',
  'POST /plans': 'plans',
  'POST /reports': 'reports',
  'POST /crashes': 'crashes',
  'GET /plans/by-slug/:slug': 'slugs',
  'GET /links/:slug': 'previews',
  'GET /p/*': 'previews',
};

/** Counts each request against its user, or else its address, before any body is read. */
export function limitRoutes(app, {limits}) {
  app.addHook('onRoute', route => {
    const method = route.method === 'HEAD' ? 'GET' : route.method;
    const own = ROUTE_BUDGETS[`${method} ${route.url}`];
    const general = method === 'GET' ? 'reads' : 'writes';

    // A route's own hooks run after the guard's, which finds the user.
    function limit({user, raw}, reply, done) {
      if (user) limits.spend(own ?? general, user.id);
      else limits.spendAddress(own ?? 'visits', raw);
      done();
    }
    route.onRequest = [limit, route.onRequest ?? []].flat();
  });
}
