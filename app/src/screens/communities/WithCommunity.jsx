import {LoadFailure} from '../../components/LoadFailure';
import {Placeholders} from '../../components/Placeholders';
import {Scroll} from '../../components/Scroll';
import {isDenial} from '../../store/api';
import {useCommunityQuery} from '../../store/communitiesApi';

/** Draws `children(community)` once it is at hand, and until then why it is not. */
export function WithCommunity({id, children}) {
  const query = useCommunityQuery(id);
  const {currentData: community, error} = query;
  if (community && !isDenial(error)) return children(community);
  return <Scroll>{error ? <LoadFailure query={query} /> : <Placeholders />}</Scroll>;
}
