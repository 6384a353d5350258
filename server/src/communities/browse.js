import {sql} from 'kysely';
import {searchKey} from '#core/text';
import {toIso} from '#core/time';
import {contains} from '../db/contains.js';
import {idsOf} from '../db/idsOf.js';
import {ascending, descending, readPage} from '../db/paging.js';
import {prepare} from '../db/prepare.js';
import {preparePage} from '../db/preparePage.js';
import {assertAdmin, assertMember, canRead, findCommunity} from './access.js';
import {QUEUE_COUNTS} from './queues.js';
import {
  COMMUNITY,
  MY_MEMBERSHIP,
  communityOf,
  memberOf,
  selectCommunities,
  selectMembers,
} from './records.js';
import {matchesSearch, partsOf} from './search.js';

const BY_ID = ascending('communities.id', 'string');
const LARGEST_FIRST = [descending('communities.memberCount', 'number'), BY_ID];
const LAST_JOINED_FIRST = [descending('mine.joinedAt', 'number'), BY_ID];
const OLDEST_FIRST = [ascending('joinedAt', 'number'), ascending('userId', 'string')];

export const readCommunity = async (ctx, user, communityId) =>
  communityOf(await findCommunity(ctx, user, communityId));

// The ids come as one JSON value, so that one statement takes any number of them.
const findNextPlans = prepare((db, {ids, now}, {pool}) => {
  const given = pool ? sql`jsonb_array_elements_text(${ids})` : sql`json_each(${ids})`;
  const next = db
    .selectFrom('plans')
    .select('id')
    .whereRef('communityId', '=', 'given.value')
    .where('status', '=', sql.lit('published'))
    .where('startsAt', '>', now)
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(1));
  return db
    .selectFrom('plans')
    .select(['id', 'communityId', 'title', 'startsAt'])
    .where('id', 'in', db.selectFrom(given.as('given')).select(next.as('id')));
});

async function withNextPlans(ctx, {items, nextCursor}) {
  const ids = JSON.stringify(idsOf(items.filter(canRead)));
  const plans = await findNextPlans(ctx, {ids, now: ctx.now()});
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
  return withNextPlans(ctx, await readPage(query, LARGEST_FIRST, page));
}

const COLUMNS = COMMUNITY.required.filter(name => name !== 'myMembership');

const readMyCommunities = preparePage(LAST_JOINED_FIRST, (db, {userId}) =>
  selectCommunities(db, userId)
    // A prepared statement names its columns.
    .clearSelect()
    .select(COLUMNS.map(name => `communities.${name}`))
    .select([...MY_MEMBERSHIP, ...QUEUE_COUNTS, 'mine.joinedAt'])
    .where('mine.status', 'in', ['active', 'pending']),
);

export const listMyCommunities = async (ctx, user, page) =>
  withNextPlans(ctx, await readMyCommunities(ctx, {userId: user.id}, page));

export async function listMembers(ctx, user, communityId, {status, q = '', ...page}) {
  const community = await findCommunity(ctx, user, communityId);
  if (status === 'active') assertMember(community);
  else assertAdmin(community);
  const query = selectMembers(ctx.db, communityId)
    .where('status', '=', status)
    .where(eb => eb.and(partsOf(searchKey(q)).map(part => contains('users.searchKey', part))));
  return readPage(query, OLDEST_FIRST, page, memberOf);
}
