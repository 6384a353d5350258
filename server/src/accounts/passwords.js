import {Algorithm, hash, verify} from '@node-rs/argon2';
import {judgePassword} from '#core/passwordPolicy';
import {Refusal} from '#core/refusals';
import {createGate} from '../createGate.js';
import {findUser, lockUser} from '../users/records.js';
import {
  assertNotBlocked,
  clearCounters,
  holdCounters,
  transactCounting,
  wrongPasswords,
} from './counters.js';

const OWASP_ARGON2 = {
  algorithm: Algorithm.Argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
};

// Of Node's four worker threads, two hash, one decodes images, and one stays free for gzip and files.
const hashing = createGate({atOnce: 2, waiting: 200});

export const hashPassword = password => hashing(() => hash(password, OWASP_ARGON2));

/** With no hash to compare, it does the same work, so that the time gives nothing away. */
async function matches(passwordHash, password) {
  if (passwordHash) return hashing(() => verify(passwordHash, password));
  await hashPassword(password);
  return false;
}

export function assertGoodPassword(field, password, email) {
  const {problem} = judgePassword(password, email);
  if (problem) throw Refusal.fields({[field]: problem});
}

/**
 * Runs `act(tx, user)` if the password is the address's, and refuses with `refusal` otherwise.
 * The verdict is given under the counter's lock, so parallel guesses learn no more than serial ones.
 */
export async function withPassword(ctx, {email, password, refusal}, act) {
  const counters = wrongPasswords(ctx, email);
  await assertNotBlocked(ctx, counters);
  const passwordHash = (await findUser(ctx, {email}))?.passwordHash;
  const matched = await matches(passwordHash, password);

  return transactCounting(ctx, async tx => {
    const user = matched && (await lockUser(tx, {email}));
    const countOne = await holdCounters(tx, counters);
    // The password may have been changed while this one was being hashed.
    if (!user || user.passwordHash !== passwordHash) {
      await countOne();
      return new Refusal(refusal);
    }
    await clearCounters(tx, counters);
    return act(tx, user);
  });
}
