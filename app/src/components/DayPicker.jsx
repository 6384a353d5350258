import {useTranslation} from 'react-i18next';
import {useNow} from '../hooks/useNow';
import {wordDay} from '../utils/wording';
import {MomentField} from './MomentField';

/** A labelled field over a `YYYY-MM-DD`. It also takes `min`, `error`, `disabled` and `style`. */
export function DayPicker({value, ...field}) {
  useTranslation();
  const now = useNow();
  const wording = value && wordDay(value, now);
  return (
    <MomentField mode="date" icon="calendar-outline" value={value} wording={wording} {...field} />
  );
}
