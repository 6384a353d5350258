import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {space} from '../../theme';
import {wordDay} from '../../utils/wording';
import {ChoiceChips} from './ChoiceChips';
import {countChoices, isChosenDate} from './filterChoices';

/** The button for the filter sheet, and the quick days. */
export function FilterBar({filter, now, ground, onChange, onOpen}) {
  const {t} = useTranslation();
  const count = countChoices(filter);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}>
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
          label={wordDay(filter.day, now)}
          onPress={() => onChange({...filter, day: null})}
        />
      )}
      <ChoiceChips name="day" {...{filter, onChange, ground}} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  // The padding keeps the chips' shadows from being cut off.
  chips: {gap: space.sm, padding: space.ms, paddingBottom: 14},
});
