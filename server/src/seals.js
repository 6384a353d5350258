import {timingSafeEqual} from 'node:crypto';

/** Compares in a time that says nothing of where two secrets differ. */
export function isSameSecret(one, other) {
  const [a, b] = [one, other].map(text => Buffer.from(text));
  return a.length === b.length && timingSafeEqual(a, b);
}

/** Joins `parts` into a token that only this installation can have made. */
export function seal(ctx, purpose, parts) {
  const claims = parts.join('.');
  return `${claims}.${ctx.sign(purpose, claims).toString('base64url')}`;
}

/** The parts of a genuine token, as text, and none for anything else. */
export function unseal(ctx, purpose, token) {
  if (typeof token !== 'string') return [];
  const parts = token.split('.').slice(0, -1);
  return isSameSecret(token, seal(ctx, purpose, parts)) ? parts : [];
}
