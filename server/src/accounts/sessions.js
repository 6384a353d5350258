import {randomUUID} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {DAY, toIso} from '#core/time';
import {isDiskFull} from '../db/outages.js';
import {ascending, descending, readPage} from '../db/paging.js';
import {rooms} from '../live/createLive.js';
import {issueAccessToken, readAccessToken} from './accessTokens.js';
import {
  findRefreshToken,
  issueRefreshToken,
  rotateRefreshToken,
  sessionOfRefreshToken,
} from './refreshTokens.js';

const IDLE_LIMIT = 60 * DAY;
export const SESSION_LIMIT = 365 * DAY;

export function openSession(ctx, userId, device = '') {
  const id = randomUUID();
  const now = ctx.now();
  const times = {createdAt: now, lastUsedAt: now, expiresAt: now + IDLE_LIMIT};
  return ctx.transact(async tx => {
    await tx.db
      .insertInto('sessions')
      .values({id, userId, device, usedGeneration: 0, ...times})
      .execute();
    return {
      accessToken: issueAccessToken(tx, id, 0),
      refreshToken: await issueRefreshToken(tx, id),
    };
  });
}

/** Ends the sessions that `narrow` picks out, and drops their sockets. */
async function endWhere(ctx, narrow) {
  const ended = await narrow(ctx.db.deleteFrom('sessions')).returning('id').execute();
  const theirRooms = ended.map(({id}) => rooms.session(id));
  // An empty list of rooms would mean every socket.
  if (ended.length) ctx.afterCommit(() => ctx.live.everywhere('drop', theirRooms));
}

export const endSessions = (tx, userId) => endWhere(tx, all => all.where('userId', '=', userId));

export const endOtherSessions = (tx, {id, sessionId}) =>
  endWhere(tx, all => all.where('userId', '=', id).where('id', '!=', sessionId));

export const endOwnSession = (ctx, user, sessionId) =>
  endWhere(ctx, all => all.where('userId', '=', user.id).where('id', '=', sessionId));

export const purgeExpiredSessions = ctx =>
  endWhere(ctx, all => all.where('expiresAt', '<=', ctx.now()));

/** Any token that a session was ever given can end it, expired or not. */
export async function signOut(ctx, {accessToken, refreshToken}) {
  const ids = [
    readAccessToken(ctx, accessToken)?.sessionId,
    sessionOfRefreshToken(ctx, refreshToken),
  ].filter(Boolean);
  if (ids.length) await endWhere(ctx, all => all.where('id', 'in', ids));
}

async function renew(tx, id, token) {
  const now = tx.now();
  const session = await tx.db
    .updateTable('sessions')
    .set({lastUsedAt: now})
    .where('id', '=', id)
    .where('expiresAt', '>', now)
    .returning(['userId', 'createdAt'])
    .executeTakeFirst();
  const next = session && (await rotateRefreshToken(tx, id, token));
  if (!next) {
    // A retired token means that two devices hold this session, and one of them stole it.
    await endWhere(tx, all => all.where('id', '=', id));
    return null;
  }

  const expiresAt = Math.min(now + IDLE_LIMIT, session.createdAt + SESSION_LIMIT);
  await tx.db.updateTable('sessions').set({expiresAt}).where('id', '=', id).execute();
  const accessToken = issueAccessToken(tx, id, next.generation);
  return {userId: session.userId, accessToken, refreshToken: next.refreshToken};
}

/** With the disk full the refresh token cannot be replaced, but people must still be able to read. */
async function renewWithoutWriting(ctx, id, refreshToken) {
  const held = await findRefreshToken(ctx, id, refreshToken);
  return (
    held && {
      userId: held.userId,
      accessToken: issueAccessToken(ctx, id, held.generation),
      refreshToken,
    }
  );
}

export async function refreshSession(ctx, token) {
  const id = sessionOfRefreshToken(ctx, token);
  if (!id) throw new Refusal('unauthenticated');
  const tokens = await ctx
    .transact(tx => renew(tx, id, token))
    .catch(error => {
      if (!isDiskFull(error)) throw error;
      return renewWithoutWriting(ctx, id, token);
    });
  if (!tokens) throw new Refusal('unauthenticated');
  return tokens;
}

export function listSessions(ctx, user, page) {
  const open = ctx.db
    .selectFrom('sessions')
    .select(['id', 'device', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', user.id)
    .where('expiresAt', '>', ctx.now());
  const newestFirst = [descending('createdAt', 'number'), ascending('id', 'string')];
  return readPage(open, newestFirst, page, ({id, device, createdAt, lastUsedAt}) => ({
    id,
    device,
    createdAt: toIso(createdAt),
    lastUsedAt: toIso(lastUsedAt),
    current: id === user.sessionId,
  }));
}
