import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChipGroup';
import {Sheet} from '../../components/Sheet';
import {ChoiceChips} from './ChoiceChips';
import {ClearFilterButton} from './ClearFilterButton';
import {DayFilter} from './DayFilter';
import {ShowPlansButton} from './ShowPlansButton';

/** Each choice takes effect at once, and the button counts what it leaves. */
export function FilterSheet({visible, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('map.filters.title')}
      onClose={onClose}
      action={<ClearFilterButton />}
      footer={<ShowPlansButton onPress={onClose} />}>
      <ChipGroup label={t('map.filters.category')}>
        <ChoiceChips name="categories" />
      </ChipGroup>
      <DayFilter />
      <ChipGroup label={t('map.filters.band')}>
        <ChoiceChips name="bands" />
      </ChipGroup>
    </Sheet>
  );
}
