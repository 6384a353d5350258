// A month is `YYYY-MM`, so months sort and compare as text, like days.
import {shiftDay, weekdayOf} from '@local-plans/core/time';

export const monthOf = day => day.slice(0, 7);

export const firstDayOf = month => `${month}-01`;

export const nextMonth = month => monthOf(shiftDay(firstDayOf(month), 31));

export const previousMonth = month => monthOf(shiftDay(firstDayOf(month), -1));

/** The weeks that touch a month, each of seven days from Monday. */
export function weeksOf(month) {
  const first = firstDayOf(month);
  const weeks = [];
  let monday = shiftDay(first, -weekdayOf(first));
  while (monthOf(monday) <= month) {
    weeks.push(Array.from({length: 7}, (_, index) => shiftDay(monday, index)));
    monday = shiftDay(monday, 7);
  }
  return weeks;
}
