import {Refusal} from '#core/refusals';
import {MINUTE} from '#core/time';
import {notePairUsed} from './refreshTokens.js';
import {seal, unseal} from './seals.js';

const LIFETIME = 15 * MINUTE;

export const issueAccessToken = (ctx, sessionId, generation) =>
  seal(ctx, 'access', [sessionId, generation, ctx.now() + LIFETIME]);

export function readAccessToken(ctx, token) {
  const [sessionId, generation, expiresAt] = unseal(ctx, 'access', token);
  return sessionId && {sessionId, generation: Number(generation), expiresAt: Number(expiresAt)};
}

/** Gives the caller, `{id, email, sessionId, hasProfile}`, if the token's session is still open. */
export async function authenticate(ctx, token) {
  const {sessionId, generation, expiresAt} = readAccessToken(ctx, token) ?? {};
  const user = expiresAt > ctx.now() && (await ctx.findHolder(sessionId));
  if (!user) throw new Refusal('unauthenticated');

  if (generation > user.usedGeneration) {
    await ctx.transact(tx => notePairUsed(tx, sessionId, generation));
  }
  return {id: user.id, email: user.email, sessionId, hasProfile: user.displayName !== null};
}
