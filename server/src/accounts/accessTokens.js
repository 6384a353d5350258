import {Refusal} from '#core/refusals';
import {renewalEvent} from '#core/schemas/common';
import {MINUTE} from '#core/time';
import {isDiskFull} from '../db/outages.js';
import {holdToken} from '../live/sockets.js';
import {seal, unseal} from '../seals.js';
import {notePairUsed} from './refreshTokens.js';

const LIFETIME = 15 * MINUTE;

export const issueAccessToken = (ctx, sessionId, generation) =>
  seal(ctx, 'access', [sessionId, generation, ctx.now() + LIFETIME]);

export function readAccessToken(ctx, token) {
  const [sessionId, generation, expiresAt] = unseal(ctx, 'access', token);
  return sessionId && {sessionId, generation: Number(generation), expiresAt: Number(expiresAt)};
}

/** Gives the caller, `{id, email, sessionId, hasProfile, expiresAt}`, if the session is still open. */
export async function authenticate(ctx, token) {
  const {sessionId, generation, expiresAt} = readAccessToken(ctx, token) ?? {};
  const user = expiresAt > ctx.now() && (await ctx.findSession(sessionId));
  if (!user) throw new Refusal('unauthenticated');

  if (generation > user.usedGeneration) {
    // Reading must not depend on this write. The next request tries it again.
    await ctx
      .transact(tx => notePairUsed(tx, sessionId, generation))
      .catch(error => {
        if (!isDiskFull(error)) throw error;
      });
  }
  return {
    id: user.id,
    email: user.email,
    sessionId,
    hasProfile: user.displayName !== null,
    expiresAt,
  };
}

async function renewSocket(ctx, user, {token}, socket) {
  const {sessionId, expiresAt} = await authenticate(ctx, token);
  if (sessionId !== user.sessionId) throw new Refusal('unauthenticated');
  holdToken(ctx, socket, token, expiresAt);
}

export const sessionEvents = {'token:renew': {schema: renewalEvent, handle: renewSocket}};
