import {Refusal} from '#core/refusals';
import {authenticate} from '../accounts/accessTokens.js';

export async function callerOf(ctx, socket) {
  const user = await authenticate(ctx, socket.handshake.auth.token);
  if (!user.hasProfile) throw new Refusal('profile_required');
  return user;
}
