import {use} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {wordDay} from '../../utils/wording';
import {ChoiceChips} from './ChoiceChips';
import {countChoices, isChosenDate} from './filterChoices';
import {FilterContext} from './FilterContext';

/** The button for the filter sheet, and the quick days. */
export function QuickFilters({ground, onOpen}) {
  const {t} = useTranslation();
  const {filter, setFilter, found} = use(FilterContext);
  const count = countChoices(filter);
  return (
    <>
      <Chip
        ground={ground}
        icon="options-outline"
        label={count ? t('map.filters.counted', {count}) : t('map.filters.title')}
        on={count > 0}
        aria-pressed={undefined}
        aria-haspopup="dialog"
        onPress={onOpen}
      />
      {isChosenDate(filter.day) && (
        <Chip
          on
          ground={ground}
          label={wordDay(filter.day, found.now)}
          onPress={() => setFilter({...filter, day: null})}
        />
      )}
      <ChoiceChips name="day" ground={ground} />
    </>
  );
}
