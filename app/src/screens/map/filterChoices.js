export const QUICK_DAYS = ['today', 'tomorrow', 'week'];

export const isChosenDate = day => Boolean(day) && !QUICK_DAYS.includes(day);

export const countChoices = ({categories, day, bands}) =>
  categories.length + bands.length + (day ? 1 : 0);

/** Choosing the day that is on turns it off. */
export const toggleDay = (filter, day) => ({...filter, day: filter.day === day ? null : day});

/** `name` is `categories` or `bands`. */
export function toggleChoice(filter, name, choice) {
  const others = filter[name].filter(other => other !== choice);
  return {...filter, [name]: filter[name].includes(choice) ? others : [...others, choice]};
}
