import {isWithin} from '../../components/map/geometry';
import {useMyCommunitiesInfiniteQuery} from '../../store/communitiesApi';

const unanswered = query => (query.error ? {kind: 'failed', query} : {kind: 'loading'});

function whyNoPlans(communities) {
  if (!communities.data) return unanswered(communities);
  const statuses = communities.data.pages
    .flatMap(page => page.items)
    .map(({myMembership}) => myMembership?.status);
  if (statuses.includes('active') || communities.hasNextPage) return {kind: 'noPlans'};
  return {kind: statuses.includes('pending') ? 'onlyPending' : 'noCommunities'};
}

/** Why there is nothing to see, as `{kind, query?}`, or null. Without `bounds` any place counts. */
export function useEmptyState({query, plans, hasPlans, isSearching, failedSearch}, bounds) {
  const communities = useMyCommunitiesInfiniteQuery(undefined, {skip: hasPlans});

  if (!query.data) return unanswered(query);
  if (!hasPlans) return whyNoPlans(communities);
  if (plans.some(plan => !bounds || isWithin(plan, bounds))) return null;
  if (failedSearch || isSearching) return unanswered(failedSearch ?? {});
  return {kind: plans.length ? 'noneHere' : 'noneMatch'};
}
