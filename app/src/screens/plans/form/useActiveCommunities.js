import {useEffect} from 'react';
import {useMyCommunitiesInfiniteQuery} from '../../../store/communitiesApi';
import {isMember} from '../../communities/standing';

/** Every community that the user can publish in. Until `isSettled`, some may be missing. */
export function useActiveCommunities() {
  const query = useMyCommunitiesInfiniteQuery();
  const {currentData, error, isFetching, hasNextPage, fetchNextPage} = query;
  const hasMore = hasNextPage && !error;

  useEffect(() => {
    if (hasMore && !isFetching) fetchNextPage();
  }, [hasMore, isFetching, fetchNextPage]);

  const communities = currentData?.pages.flatMap(page => page.items).filter(isMember);
  return {query, communities, isSettled: !hasMore && !isFetching};
}
