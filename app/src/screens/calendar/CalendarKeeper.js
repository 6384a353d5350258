import {useNow} from '../../hooks/useNow';
import {deviceClock} from '../../services/time';
import {useCalendarQuery} from '../../store/calendarApi';
import {monthOf, nextMonth} from '../../utils/months';

/** Draws nothing. It keeps this month and the next stored and current, for reading offline. */
export function CalendarKeeper() {
  const month = monthOf(deviceClock.dayOf(useNow()));
  useCalendarQuery(month);
  useCalendarQuery(nextMonth(month));
  return null;
}
