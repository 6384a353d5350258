import {useState} from 'react';
import {Awaiting} from '../../components/Awaiting';
import {useFresh} from '../../hooks/useFresh';
import {useCommunityQuery} from '../../store/communitiesApi';

/**
 * Draws `children(community)` once it is at hand, and until then why it is not. With `fresh`, a
 * cached copy serves only after the server has failed to give a newer one.
 */
export function WithCommunity({id, fresh, children}) {
  const query = useFresh(useCommunityQuery(id));
  const {currentData: community, error, fulfilledTimeStamp} = query;
  const [cachedAt] = useState(fulfilledTimeStamp);
  const isAwaited = fresh && !error && fulfilledTimeStamp === cachedAt;

  return community && !isAwaited ? children(community) : <Awaiting query={query} />;
}
