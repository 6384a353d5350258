import {ChoiceChip} from './ChoiceChip';
import {CHOICES, isOn} from './filterChoices';

/** The chips of one part of the filter: `categories`, `day` or `bands`. */
export function ChoiceChips({name, filter, ...chip}) {
  return CHOICES[name].map(choice => (
    <ChoiceChip
      key={choice}
      name={name}
      choice={choice}
      on={isOn(filter, name, choice)}
      {...chip}
    />
  ));
}
