import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {CategoryChip} from '../../components/CategoryChip';
import {Chip} from '../../components/Chip';
import {toggleChoice} from './filterChoices';

/** One choice under a filter's `name`. Memoised, so that a press redraws only the chips it changes. */
export const ChoiceChip = memo(function ChoiceChip({name, choice, onChange, ...look}) {
  const {t} = useTranslation();
  const chip = {...look, onPress: () => onChange(filter => toggleChoice(filter, name, choice))};
  return name === 'categories' ? (
    <CategoryChip category={choice} {...chip} />
  ) : (
    <Chip label={t(`map.filters.choices.${choice}`)} {...chip} />
  );
});
