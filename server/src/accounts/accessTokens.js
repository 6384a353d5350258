import {timingSafeEqual} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {MINUTE} from '#core/time';

const LIFETIME = 15 * MINUTE;
const SHAPE = /^([\da-f-]{36})\.(\d{1,15})\.[\w-]{43}$/;

function tokenFor(ctx, sessionId, expiresAt) {
  const claims = `${sessionId}.${expiresAt}`;
  return `${claims}.${ctx.sign('access', claims).toString('base64url')}`;
}

export const issueAccessToken = (ctx, sessionId) => tokenFor(ctx, sessionId, ctx.now() + LIFETIME);

/** Gives the caller, `{id, email, sessionId, hasProfile}`, if the token's session is still open. */
export async function authenticate(ctx, token) {
  const [, sessionId, expiresAt] = (typeof token === 'string' && SHAPE.exec(token)) || [];
  const genuine =
    expiresAt > ctx.now() &&
    timingSafeEqual(Buffer.from(token), Buffer.from(tokenFor(ctx, sessionId, expiresAt)));
  const user =
    genuine &&
    (await ctx.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'users.email', 'users.displayName'])
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst());
  if (!user) throw new Refusal('unauthenticated');
  return {id: user.id, email: user.email, sessionId, hasProfile: user.displayName !== null};
}
