import {CATEGORIES} from '@local-plans/core/choices';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {CategoryChip} from '../../components/CategoryChip';
import {Chip} from '../../components/Chip';
import {selectUser} from '../../store/session';
import {space} from '../../theme';

/** Chooses one category or all. The user's interests come first. */
export function CategoryStrip({value, onChange}) {
  const {t} = useTranslation();
  const interests = useSelector(state => selectUser(state)?.interests);

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('communities.discover.categories')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      <Chip
        ground="page"
        label={t('communities.discover.all')}
        on={!value}
        onPress={() => onChange(undefined)}
      />
      {[...new Set([...(interests ?? []), ...CATEGORIES])].map(category => (
        <CategoryChip
          key={category}
          ground="page"
          category={category}
          on={category === value}
          onPress={() => onChange(category === value ? undefined : category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -space.md},
  chips: {gap: space.sm, paddingHorizontal: space.md, paddingTop: space.ms},
});
