import {randomUUID} from 'node:crypto';
import {issueAccessToken} from './accessTokens.js';

export async function openSession(ctx, userId) {
  const id = randomUUID();
  await ctx.db.insertInto('sessions').values({id, userId, createdAt: ctx.now()}).execute();
  return {accessToken: issueAccessToken(ctx, id)};
}
