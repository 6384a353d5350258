import {LIMITS} from '@local-plans/core/limits';
import {toIso} from '@local-plans/core/time';
import {deviceClock} from '../services/time';
import {firstDayOf, nextMonth} from '../utils/months';
import {serverApi} from './api';

const startOf = month => toIso(deviceClock.instantAt(firstDayOf(month)));

/** A month's dots need all of its plans, so every page is read. */
async function readMonth(month, api, options, baseQuery) {
  const range = {from: startOf(month), to: startOf(nextMonth(month)), limit: LIMITS.pageSize.max};
  const plans = [];
  let cursor;
  do {
    const {data, error} = await baseQuery({url: '/me/calendar', params: {...range, cursor}});
    if (error) return {error};
    plans.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return {data: plans};
}

export const {useCalendarQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    calendar: build.query({queryFn: readMonth, providesTags: ['Plans']}),
  }),
});
