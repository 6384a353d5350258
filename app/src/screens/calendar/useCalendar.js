import {useMemo, useState} from 'react';
import {useNow} from '../../hooks/useNow';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {deviceClock} from '../../services/time';
import {useCalendarQuery} from '../../store/calendarApi';
import {firstDayOf, monthOf} from '../../utils/months';

function groupByDay(plans) {
  const byDay = {};
  for (const plan of plans) {
    for (const day of deviceClock.daysCovered(Date.parse(plan.startsAt), Date.parse(plan.endsAt))) {
      (byDay[day] ??= []).push(plan);
    }
  }
  return byDay;
}

/** The chosen day, which is today until another is, and its month's plans once they are known. */
export function useCalendar() {
  const today = deviceClock.dayOf(useNow());
  const [chosen, choose] = useState(null);
  const day = chosen ?? today;
  const query = useCalendarQuery(monthOf(day));
  const plans = query.currentData;
  const plansByDay = useMemo(() => plans && groupByDay(plans), [plans]);
  const openMonth = month => choose(month === monthOf(today) ? null : firstDayOf(month));

  // Live events renew only the plans that are known to be mine, and not one joined on another device.
  useRefetchOnFocus(query);

  return {query, today, day, plansByDay, choose, openMonth};
}
