import {use} from 'react';
import {ChoiceChip} from './ChoiceChip';
import {CHOICES, isOn} from './filterChoices';
import {FilterContext} from './FilterContext';

/** The chips of one part of the filter: `categories`, `day` or `bands`. */
export function ChoiceChips({name, ground}) {
  const {filter, setFilter} = use(FilterContext);
  return CHOICES[name].map(choice => (
    <ChoiceChip
      key={choice}
      name={name}
      choice={choice}
      on={isOn(filter, name, choice)}
      ground={ground}
      onChange={setFilter}
    />
  ));
}
