import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {plansIn, selectPlan} from '../store/plans';
import {plansApi, usePlanQuery} from '../store/plansApi';
import {useFresh} from './useFresh';

/** The query of a plan by `id` or `slug`. Its `currentData` is the record, which may be only a card. */
export function usePlan({id, slug}) {
  const query = useFresh(usePlanQuery(slug ? {slug} : {id}));
  const plan = useSelector(state => selectPlan(state, query.currentData ?? {id, slug}));
  const readById = plansApi.endpoints.plan.useQueryState({id: plan?.id});
  const fulfilledTimeStamp = query.fulfilledTimeStamp ?? readById.fulfilledTimeStamp;
  return {...query, currentData: plan, fulfilledTimeStamp};
}

/** The plans of a list's query that `belong` in it, or undefined until it has been read. */
export function useListedPlans({currentData: list}, belongs) {
  const entities = useSelector(state => state.plans.entities);
  const arrivals = useSelector(state => state.plans.arrivals);
  return useMemo(
    () => list && plansIn({entities, arrivals}, list).filter(belongs),
    [entities, arrivals, list, belongs],
  );
}
