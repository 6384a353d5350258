import {Refusal} from '#core/refusals';
import {violatesUnique} from '../db/violatesUnique.js';
import {queueMail} from '../mail/outbox.js';
import {lockUser, updateUser} from '../users/records.js';
import {dropAttempts, startAttempt, withCode} from './attempts.js';
import {withProof} from './proofs.js';
import {endOtherSessions} from './sessions.js';

/** Whether the address is taken is told only to someone who has then read its code. */
export function startAddressChange(ctx, caller, client, {email, ...proof}) {
  if (email === caller.email) throw Refusal.fields({email: 'same_address'});
  return withProof(ctx, caller, client, proof, (tx, {id: userId, language}) =>
    startAttempt(tx, client, {email, purpose: 'address', userId, language}),
  );
}

function refuseTakenAddress(error) {
  throw violatesUnique(error, 'email') ? new Refusal('email_taken') : error;
}

export function finishAddressChange(ctx, caller, client, entry) {
  const fits = ({purpose, userId}) => purpose === 'address' && userId === caller.id;
  return withCode(ctx, client, {...entry, fits}, async (tx, {email}) => {
    const {email: former, language} = await lockUser(tx, {id: caller.id});
    await dropAttempts(tx, {email: former});
    await dropAttempts(tx, {userId: caller.id});
    await endOtherSessions(tx, caller);
    await queueMail(tx, {to: former, language, kind: 'address_changed'});
    return updateUser(tx, caller.id, {email});
  }).catch(refuseTakenAddress);
}
