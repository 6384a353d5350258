import {useState} from 'react';
import {LoadFailure} from '../../components/LoadFailure';
import {Placeholders} from '../../components/Placeholders';
import {Scroll} from '../../components/Scroll';
import {useCommunityQuery} from '../../store/communitiesApi';

/**
 * Draws `children(community)` once it is at hand, and until then why it is not. With `fresh`, a
 * cached copy serves only after the server has failed to give a newer one.
 */
export function WithCommunity({id, fresh, children}) {
  const query = useCommunityQuery(id);
  const {currentData: community, error, fulfilledTimeStamp} = query;
  const [cachedAt] = useState(fulfilledTimeStamp);
  const isAwaited = fresh && !error && fulfilledTimeStamp === cachedAt;

  if (community && !isAwaited) return children(community);
  return <Scroll>{error ? <LoadFailure query={query} /> : <Placeholders />}</Scroll>;
}
