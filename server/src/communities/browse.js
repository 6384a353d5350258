import {sql} from 'kysely';
import {searchKey} from '#core/text';
import {toIso} from '#core/time';
import {contains} from '../db/contains.js';
import {idsOf} from '../db/idsOf.js';
import {isAmong} from '../db/isAmong.js';
import {ascending, descending, readPage} from '../db/paging.js';
import {assertAdmin, assertMember, canRead, findCommunity} from './access.js';
import {communityOf, memberOf, selectCommunities, selectMembers} from './records.js';
import {matchesSearch, partsOf} from './search.js';

const BY_ID = ascending('communities.id', 'string');
const LARGEST_FIRST = [descending('communities.memberCount', 'number'), BY_ID];
const LAST_JOINED_FIRST = [descending('mine.joinedAt', 'number'), BY_ID];
const OLDEST_FIRST = [ascending('joinedAt', 'number'), ascending('userId', 'string')];

export const readCommunity = async (ctx, user, communityId) =>
  communityOf(await findCommunity(ctx, user, communityId));

function findNextPlans(ctx, communityIds) {
  const next = ctx.db
    .selectFrom('plans')
    .select('id')
    .whereRef('communityId', '=', 'communities.id')
    .where('status', '=', sql.lit('published'))
    .where('startsAt', '>', ctx.now())
    .orderBy('startsAt')
    .orderBy('id')
    .limit(1);
  const ids = ctx.db
    .selectFrom('communities')
    .select(next.as('id'))
    .where(isAmong(ctx, 'communities.id', communityIds));
  return ctx.db
    .selectFrom('plans')
    .select(['id', 'communityId', 'title', 'startsAt'])
    .where('id', 'in', ids)
    .execute();
}

async function readCommunities(ctx, query, order, page) {
  const {items, nextCursor} = await readPage(query, order, page);
  const plans = await findNextPlans(ctx, idsOf(items.filter(canRead)));
  const nextPlans = new Map(
    plans.map(({communityId, ...plan}) => [communityId, {...plan, startsAt: toIso(plan.startsAt)}]),
  );
  return {
    items: items.map(row => ({...communityOf(row), nextPlan: nextPlans.get(row.id) ?? null})),
    nextCursor,
  };
}

export async function discoverCommunities(ctx, user, {q, category, ...page}) {
  const query = selectCommunities(ctx.db, user.id).where(await matchesSearch(ctx, q, category));
  return readCommunities(ctx, query, LARGEST_FIRST, page);
}

export function listMyCommunities(ctx, user, page) {
  const query = selectCommunities(ctx.db, user.id)
    .select('mine.joinedAt')
    .where('mine.status', 'in', ['active', 'pending']);
  return readCommunities(ctx, query, LAST_JOINED_FIRST, page);
}

export async function listMembers(ctx, user, communityId, {status, q = '', ...page}) {
  const community = await findCommunity(ctx, user, communityId);
  if (status === 'active') assertMember(community);
  else assertAdmin(community);
  const query = selectMembers(ctx.db, communityId)
    .where('status', '=', status)
    .where(eb => eb.and(partsOf(searchKey(q)).map(part => contains('users.searchKey', part))));
  return readPage(query, OLDEST_FIRST, page, memberOf);
}
