import {NO_FILTER} from '@local-plans/core/planFilter';
import {shiftDay} from '@local-plans/core/time';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {DayPicker} from '../../components/DayPicker';
import {Sheet} from '../../components/Sheet';
import {deviceClock} from '../../services/time';
import {ChoiceChips} from './ChoiceChips';
import {countChoices, isChosenDate} from './filterChoices';

/** Each choice takes effect at once, and the button counts what it leaves. */
export function FilterSheet({visible, filter, found, onChange, onClose}) {
  const {t} = useTranslation();
  const today = deviceClock.dayOf(found.now);
  const hasDate = isChosenDate(filter.day);
  const setDay = day => onChange({...filter, day});

  const count = found.plans.length;
  const outcome = (found.isCut && 'showMore') || (count ? 'show' : 'none');
  return (
    <Sheet
      visible={visible}
      title={t('map.filters.title')}
      onClose={onClose}
      action={
        <Button
          kind="text"
          label={t('map.filters.clear')}
          disabled={!countChoices(filter)}
          onPress={() => onChange(NO_FILTER)}
        />
      }
      footer={
        <Button
          aria-live="polite"
          kind={outcome === 'none' ? 'outline' : 'solid'}
          label={t(`map.filters.${outcome}`, {count})}
          busy={found.isSearching}
          onPress={onClose}
        />
      }>
      <ChipGroup label={t('map.filters.category')}>
        <ChoiceChips name="categories" filter={filter} onChange={onChange} />
      </ChipGroup>
      <ChipGroup label={t('map.filters.day')}>
        <ChoiceChips name="day" filter={filter} onChange={onChange} />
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
      <ChipGroup label={t('map.filters.band')}>
        <ChoiceChips name="bands" filter={filter} onChange={onChange} />
      </ChipGroup>
    </Sheet>
  );
}
