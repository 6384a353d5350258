import {CATEGORIES, TIME_BANDS} from '@local-plans/core/choices';

export const CHOICES = {
  categories: CATEGORIES,
  day: ['today', 'tomorrow', 'week'],
  bands: TIME_BANDS,
};

export const isChosenDate = day => Boolean(day) && !CHOICES.day.includes(day);

export const countChoices = ({categories, day, bands}) =>
  categories.length + bands.length + (day ? 1 : 0);

export const isOn = (filter, name, choice) => [filter[name]].flat().includes(choice);

/** A filter has one day at most, and any number of categories and bands. */
export function toggleChoice(filter, name, choice) {
  const wasOn = isOn(filter, name, choice);
  if (name === 'day') return {...filter, day: wasOn ? null : choice};
  const others = filter[name].filter(other => other !== choice);
  return {...filter, [name]: wasOn ? others : [...others, choice]};
}
