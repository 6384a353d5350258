import {Refusal} from '#core/refusals';
import {MINUTE} from '#core/time';
import {prepare} from '../db/prepare.js';
import {notePairUsed} from './refreshTokens.js';
import {seal, unseal} from './seals.js';

const LIFETIME = 15 * MINUTE;

export const issueAccessToken = (ctx, sessionId, generation) =>
  seal(ctx, 'access', [sessionId, generation, ctx.now() + LIFETIME]);

export function readAccessToken(ctx, token) {
  const [sessionId, generation, expiresAt] = unseal(ctx, 'access', token);
  return sessionId && {sessionId, generation: Number(generation), expiresAt: Number(expiresAt)};
}

const findHolder = prepare((db, {sessionId, now}) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.email', 'users.displayName', 'sessions.usedGeneration'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.expiresAt', '>', now)
    .where('users.suspendedAt', 'is', null),
);

/** Gives the caller, `{id, email, sessionId, hasProfile}`, if the token's session is still open. */
export async function authenticate(ctx, token) {
  const {sessionId, generation, expiresAt} = readAccessToken(ctx, token) ?? {};
  const now = ctx.now();
  const [user] = expiresAt > now ? await findHolder(ctx, {sessionId, now}) : [];
  if (!user) throw new Refusal('unauthenticated');

  if (generation > user.usedGeneration) {
    await ctx.transact(tx => notePairUsed(tx, sessionId, generation));
  }
  return {id: user.id, email: user.email, sessionId, hasProfile: user.displayName !== null};
}
