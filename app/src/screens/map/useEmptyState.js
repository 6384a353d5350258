import {isWithin} from '../../components/map/geometry';
import {itemsOf} from '../../store/api';
import {useMyCommunitiesInfiniteQuery} from '../../store/communitiesApi';

const unanswered = query => (query.error ? {kind: 'failed', query} : {kind: 'loading'});

function whyNoPlans(communities) {
  if (!communities.data) return unanswered(communities);
  const statuses = itemsOf(communities.data).map(({myMembership}) => myMembership?.status);
  if (statuses.includes('active') || communities.hasNextPage) return {kind: 'noPlans'};
  return {kind: statuses.includes('pending') ? 'onlyPending' : 'noCommunities'};
}

/** Why there is nothing to see, as `{kind, query?}`, or null. Without `bounds` any place counts. */
export function useEmptyState({query, plans, hasPlans, hasMore, isAtLimit}, bounds) {
  const communities = useMyCommunitiesInfiniteQuery();

  if (!query.data) return unanswered(query);
  if (!hasPlans) return whyNoPlans(communities);
  if (plans.some(plan => !bounds || isWithin(plan, bounds))) return null;
  if (hasMore && !isAtLimit) return unanswered(query);
  return {kind: plans.length ? 'noneHere' : 'noneMatch'};
}
