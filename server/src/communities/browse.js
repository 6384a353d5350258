import {ascending, descending, readPage} from '../db/paging.js';
import {assertAdmin, assertMember, findCommunity} from './access.js';
import {communityOf, memberOf, selectCommunities, selectMembers} from './records.js';
import {matchesSearch} from './search.js';

const BY_ID = ascending('communities.id', 'string');
const LARGEST_FIRST = [descending('communities.memberCount', 'number'), BY_ID];
const LAST_JOINED_FIRST = [descending('mine.joinedAt', 'number'), BY_ID];
const OLDEST_FIRST = [ascending('joinedAt', 'number'), ascending('userId', 'string')];

export const readCommunity = async (ctx, user, communityId) =>
  communityOf(await findCommunity(ctx, user, communityId));

export async function discoverCommunities(ctx, user, {q, category, ...page}) {
  const query = selectCommunities(ctx.db, user.id).where(await matchesSearch(ctx, q, category));
  return readPage(query, LARGEST_FIRST, page, communityOf);
}

export function listMyCommunities(ctx, user, page) {
  const query = selectCommunities(ctx.db, user.id)
    .select('mine.joinedAt')
    .where('mine.status', 'in', ['active', 'pending']);
  return readPage(query, LAST_JOINED_FIRST, page, communityOf);
}

export async function listMembers(ctx, user, communityId, {status, ...page}) {
  const community = await findCommunity(ctx, user, communityId);
  if (status === 'active') assertMember(community);
  else assertAdmin(community);
  const query = selectMembers(ctx.db, communityId).where('status', '=', status);
  return readPage(query, OLDEST_FIRST, page, memberOf);
}
