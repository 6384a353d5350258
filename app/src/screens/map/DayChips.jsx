import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {QUICK_DAYS, toggleDay} from './filterChoices';

export function DayChips({filter, onChange, ground}) {
  const {t} = useTranslation();
  return QUICK_DAYS.map(day => (
    <Chip
      key={day}
      ground={ground}
      label={t(`map.filters.days.${day}`)}
      on={filter.day === day}
      onPress={() => onChange(toggleDay(filter, day))}
    />
  ));
}
