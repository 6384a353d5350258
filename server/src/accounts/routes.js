import {authRoutes} from './authRoutes.js';
import {meRoutes} from './meRoutes.js';
import {sessionCookie} from './sessionCookie.js';

export async function accountRoutes(app, {ctx}) {
  const cookie = sessionCookie(ctx);

  await app.register(authRoutes, {ctx, cookie});
  await app.register(meRoutes, {ctx, cookie});
}
