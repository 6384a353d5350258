import DataLoader from 'dataloader';
import {prepare} from '../db/prepare.js';

// Each size of batch is a prepared statement of its own.
const TOGETHER = {cache: false, batchScheduleFn: setImmediate, maxBatchSize: 16};

const findSessions = prepare((db, {sessionIds, now}) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.email', 'users.displayName'])
    .select(['sessions.id as sessionId', 'sessions.usedGeneration'])
    .where('sessions.id', 'in', sessionIds)
    .where('sessions.expiresAt', '>', now)
    .where('users.suspendedAt', 'is', null),
);

/**
 * Gives `findSession(sessionId)`, which gives the user of a session that is still open. Requests
 * that arrive together share one query. It starts after the last of them, so no answer is stale.
 */
export function createSessionFinder(ctx) {
  const loader = new DataLoader(async sessionIds => {
    const sessions = await findSessions(ctx, {sessionIds, now: ctx.now()});
    return sessionIds.map(id => sessions.find(({sessionId}) => sessionId === id));
  }, TOGETHER);
  return sessionId => loader.load(sessionId);
}
