import {isPlanOver, isSignedUp} from '@local-plans/core/planRules';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useEveryPage} from '../../hooks/useFresh';
import {useNow} from '../../hooks/useNow';
import {useListedPlans} from '../../hooks/usePlans';
import {deviceClock} from '../../services/time';
import {plansApi, useCalendarInfiniteQuery} from '../../store/plansApi';
import {firstDayOf, monthOf, nextMonth} from '../../utils/months';

function groupByDay(plans) {
  const byDay = {};
  for (const plan of plans) {
    for (const day of deviceClock.daysCovered(Date.parse(plan.startsAt), Date.parse(plan.endsAt))) {
      (byDay[day] ??= []).push(plan);
    }
  }
  return byDay;
}

/** The query of the user's plans from this month on. */
export function useCalendarAhead() {
  const from = monthOf(deviceClock.dayOf(useNow()));
  return useEveryPage(useCalendarInfiniteQuery({from}));
}

/** A list read in an earlier month has this one's plans too, which serves until it is read itself. */
function selectCalendarCovering(state, month) {
  const spans = plansApi.util
    .selectCachedArgsForQuery(state, 'calendar')
    .filter(({from, to}) => from < month && !to);
  const latestFirst = spans.sort((a, b) => (a.from < b.from ? 1 : -1));
  return latestFirst
    .map(span => plansApi.endpoints.calendar.select(span)(state).data)
    .find(Boolean);
}

/** The chosen day, at first the next that has a plan, and its month's plans once they are known. */
export function useCalendar() {
  const now = useNow();
  const today = deviceClock.dayOf(now);
  const [chosen, choose] = useState(null);

  const month = monthOf(chosen ?? today);
  const span =
    month < monthOf(today) ? {from: month, to: nextMonth(month)} : {from: monthOf(today)};
  const query = useEveryPage(useCalendarInfiniteQuery(span));
  const stored = useSelector(state => selectCalendarCovering(state, span.from));
  const plans = useListedPlans({currentData: query.currentData ?? stored}, isSignedUp);
  const plansByDay = useMemo(() => plans && groupByDay(plans), [plans]);

  const next = plans?.find(plan => !isPlanOver(plan, now));
  const day = chosen ?? deviceClock.dayOf(Math.max(now, next ? Date.parse(next.startsAt) : now));
  const openMonth = other => choose(other === monthOf(today) ? today : firstDayOf(other));
  return {query, today, day, plansByDay, choose, openMonth};
}
