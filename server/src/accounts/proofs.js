import {Refusal} from '#core/refusals';
import {lockUser} from '../users/records.js';
import {withCode} from './attempts.js';
import {withPassword} from './passwords.js';

/** Runs `act(tx, user)` once the caller has given their password or a fresh code of their own. */
export function withProof(ctx, {id, email}, client, {password, attemptId, code}, act) {
  if (password) return withPassword(ctx, {email, password, refusal: 'wrong_password'}, act);
  if (!attemptId && !code) throw Refusal.fields({password: 'required'});
  if (!attemptId || !code) throw Refusal.fields({[code ? 'attemptId' : 'code']: 'required'});

  const fits = attempt => attempt.purpose === 'proof' && attempt.email === email;
  return withCode(ctx, client, {attemptId, code, fits}, async tx => {
    const user = await lockUser(tx, {id});
    if (!user) throw new Refusal('unauthenticated');
    return act(tx, user);
  });
}
