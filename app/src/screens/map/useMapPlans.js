import {filterPlans, NO_FILTER} from '@local-plans/core/planFilter';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo, useState} from 'react';
import {useNow} from '../../hooks/useNow';
import {useSettled} from '../../hooks/useSettled';
import {deviceClock} from '../../services/time';
import {useMapPlansQuery, useMapSearchQuery} from '../../store/mapApi';
import {countChoices} from './filterChoices';
import {bboxOf, filterParams, withSearches} from './mapSearch';

/** The last reply stays in view while the next is on its way, so that pins do not blink. */
function useSearch(params) {
  const search = useMapSearchQuery(params || skipToken);
  return params ? search : {};
}

/** The plans that pass `filter`, soonest first. `bounds` matters only past the server's limit. */
export function useMapPlans(filter, bounds) {
  const [wakeAt, setWakeAt] = useState();
  const now = useNow({wakeAt});

  const query = useMapPlansQuery();
  const params = query.data?.truncated && filterParams(filter, now);
  const matching = useSearch(params);
  const isCut = Boolean((params ? matching.currentData : query.data)?.truncated);
  const bbox = useSettled(isCut && bounds && bboxOf(bounds));
  const nearby = useSearch(isCut && bbox && {...params, bbox});

  const known = useMemo(
    () => withSearches(query.data?.items ?? [], [nearby.data, matching.data]),
    [query.data, nearby.data, matching.data],
  );
  const unfinished = useMemo(() => filterPlans(known, NO_FILTER, now, deviceClock), [known, now]);
  const plans = useMemo(
    () => (countChoices(filter) ? filterPlans(unfinished, filter, now, deviceClock) : unfinished),
    [unfinished, filter, now],
  );

  const nextEnd = useMemo(
    () => Math.min(...unfinished.map(plan => Date.parse(plan.endsAt))),
    [unfinished],
  );
  if (nextEnd !== wakeAt) setWakeAt(nextEnd);

  const searches = [matching, nearby];
  return {
    query,
    now,
    plans,
    hasPlans: unfinished.length > 0,
    isSearching: searches.some(search => search.isFetching && !search.currentData),
    failedSearch: searches.find(search => search.error),
    /** Whether more plans match than are known: anywhere, and in the area in view. */
    isCut,
    isCutHere: Boolean(nearby.data?.truncated),
  };
}
