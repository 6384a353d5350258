// A session's refresh tokens form one chain, numbered by generation. Only those that still work
// are stored. The seal is what tells a retired token, which ends its session, from a forged one.
import {createHash, randomBytes} from 'node:crypto';
import {SECOND} from '#core/time';
import {seal, unseal} from '../seals.js';

const GRACE = 30 * SECOND;

const hashOf = token => createHash('sha256').update(token).digest('base64url');

async function store(tx, sessionId, generation, secret) {
  const token = seal(tx, 'refresh', [sessionId, secret.toString('base64url')]);
  await tx.db
    .insertInto('refresh_tokens')
    .values({sessionId, generation, hash: hashOf(token)})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return token;
}

export const issueRefreshToken = (tx, sessionId) => store(tx, sessionId, 0, randomBytes(32));

export const sessionOfRefreshToken = (ctx, token) => unseal(ctx, 'refresh', token)[0];

/** The device has shown that it holds this generation, so the older ones start to run out. */
export async function notePairUsed({db, now}, sessionId, generation) {
  await db
    .updateTable('sessions')
    .set({usedGeneration: generation})
    .where('id', '=', sessionId)
    .where('usedGeneration', '<', generation)
    .execute();
  await db
    .updateTable('refresh_tokens')
    .set({graceEndsAt: now() + GRACE})
    .where('sessionId', '=', sessionId)
    .where('generation', '<', generation)
    .where('graceEndsAt', 'is', null)
    .execute();
}

/** Gives a token's successor, the same one every time, or null once the token is retired. */
export async function rotateRefreshToken(tx, sessionId, token) {
  await tx.db
    .deleteFrom('refresh_tokens')
    .where('sessionId', '=', sessionId)
    .where('graceEndsAt', '<', tx.now())
    .execute();
  const held = await findRefreshToken(tx, sessionId, token);
  if (!held) return null;

  await notePairUsed(tx, sessionId, held.generation);
  const generation = held.generation + 1;
  const refreshToken = await store(tx, sessionId, generation, tx.sign('successor', token));
  return {generation, refreshToken};
}

/** The user and generation of a token that still works. It writes nothing. */
export const findRefreshToken = ({db, now}, sessionId, token) =>
  db
    .selectFrom('refresh_tokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['userId', 'generation'])
    .where(eb => eb.and({sessionId, hash: hashOf(token)}))
    .where('expiresAt', '>', now())
    .where(eb => eb.or([eb('graceEndsAt', 'is', null), eb('graceEndsAt', '>=', now())]))
    .executeTakeFirst();
