// The link needs no sign-in and does not expire. All that it can do is turn these emails off.
import {seal, unseal} from '../seals.js';

export const unsubscribeUrl = (ctx, userId) =>
  `${ctx.settings.publicUrl}/unsubscribe/${seal(ctx, 'unsubscribe', [userId])}`;

export const userOfUnsubscribeToken = (ctx, token) => unseal(ctx, 'unsubscribe', token)[0];
