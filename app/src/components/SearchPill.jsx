import {LIMITS} from '@local-plans/core/limits';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, noFocusRing, radius, space, typography} from '../theme';
import {Icon} from './Icon';
import {RoundButton} from './RoundButton';

/** The search box of a `Header`. */
export function SearchPill({label, value, onChangeText, ...input}) {
  const {t} = useTranslation();
  return (
    <View style={styles.pill}>
      <Icon name="search-outline" color="mutedOnNavy" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedOnNavy}
        selectionColor={colors.accent}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={LIMITS.search.max}
        style={styles.input}
        {...{value, onChangeText, ...input}}
      />
      {value !== '' && (
        <RoundButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 55,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: 6,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  input: {
    ...typography.input,
    ...noFocusRing,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.white,
  },
});
