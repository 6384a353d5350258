import {shiftDay} from '@local-plans/core/time';
import {use} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {DayPicker} from '../../components/DayPicker';
import {deviceClock} from '../../services/time';
import {ChoiceChips} from './ChoiceChips';
import {isChosenDate} from './filterChoices';
import {FilterContext} from './FilterContext';

export function DayFilter() {
  const {t} = useTranslation();
  const {filter, setFilter, found} = use(FilterContext);
  const today = deviceClock.dayOf(found.now);
  const hasDate = isChosenDate(filter.day);
  const setDay = day => setFilter({...filter, day});

  return (
    <>
      <ChipGroup label={t('map.filters.day')}>
        <ChoiceChips name="day" />
        <Chip
          icon="calendar-outline"
          label={t('map.filters.pickDate')}
          on={hasDate}
          onPress={() => setDay(hasDate ? null : shiftDay(today, 2))}
        />
      </ChipGroup>
      {hasDate && (
        <DayPicker label={t('map.filters.date')} value={filter.day} min={today} onChange={setDay} />
      )}
    </>
  );
}
