import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {isDenial} from '../../store/api';
import {bestCopy} from '../../store/planCopies';
import {usePlanQuery} from '../../store/plansApi';

/**
 * The query of a plan by `id` or `slug`. Until it has a fresh reply, `currentData` is the best copy
 * in the cache, which may be only a card. A denial leaves none.
 */
export function useKnownPlan({id, slug}) {
  const query = usePlanQuery(slug ? {slug} : {id});
  const isFresh = query.currentData && !query.isFetching && !query.error;
  const queries = useSelector(state => !isFresh && state.api.queries);
  const copy = useMemo(() => queries && bestCopy(queries, {id, slug}), [queries, id, slug]);

  if (isDenial(query.error)) return {...query, currentData: undefined};
  if (!copy) return query;
  return {...query, currentData: copy.plan, fulfilledTimeStamp: copy.fulfilledTimeStamp};
}
