import {filterPlans, NO_FILTER} from '@local-plans/core/planFilter';
import {useMemo, useState} from 'react';
import {useEveryPage} from '../../hooks/useFresh';
import {useNow} from '../../hooks/useNow';
import {useListedPlans} from '../../hooks/usePlans';
import {deviceClock} from '../../services/time';
import {useMapPlansInfiniteQuery} from '../../store/plansApi';
import {countChoices} from './filterChoices';

// Of 500 plans each. Past these, the map says that it shows only the soonest.
const MOST_PAGES = 10;

const isPublished = ({status}) => status === 'published';

/** The query of all the unfinished plans of the user's communities. Filtering is done on the device. */
export const useWholeMap = () => useEveryPage(useMapPlansInfiniteQuery(), MOST_PAGES);

/** The plans that pass `filter`, soonest first. */
export function useMapPlans(filter) {
  const [wakeAt, setWakeAt] = useState();
  const now = useNow({wakeAt});
  const query = useWholeMap();
  const known = useListedPlans(query, isPublished);

  const unfinished = useMemo(
    () => filterPlans(known ?? [], NO_FILTER, now, deviceClock),
    [known, now],
  );
  const plans = useMemo(
    () => (countChoices(filter) ? filterPlans(unfinished, filter, now, deviceClock) : unfinished),
    [unfinished, filter, now],
  );

  const nextEnd = useMemo(
    () => Math.min(...unfinished.map(plan => Date.parse(plan.endsAt))),
    [unfinished],
  );
  if (nextEnd !== wakeAt) setWakeAt(nextEnd);

  return {
    query,
    now,
    plans,
    hasPlans: unfinished.length > 0,
    /** Whether the server has later plans than these, and whether they will not be read. */
    hasMore: query.hasNextPage,
    isAtLimit: query.hasNextPage && query.data.pages.length === MOST_PAGES,
  };
}
