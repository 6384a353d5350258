import {LIMITS} from '@local-plans/core/limits';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {colors, radius, space} from '../../theme';
import {PasswordField} from './PasswordField';
import {usePasswordVerdict} from './usePasswordVerdict';

const BARS = [1, 2, 3, 4];

function adviceOn(verdict) {
  if (!verdict) return {key: 'auth.password.hint', color: 'muted'};
  const {problem, strength} = verdict;
  if (problem) return {key: `fields.${problem}`, color: 'warning', icon: 'alert-circle-outline'};
  return {key: `auth.password.strength.${strength}`, color: 'success', icon: 'checkmark'};
}

/** A password that is being chosen for `email`, rated as it is typed. */
export function NewPasswordField({email, ...field}) {
  const {t} = useTranslation();
  const verdict = usePasswordVerdict(field.value, email);
  const {key, color, icon} = adviceOn(verdict);
  const lit = verdict ? Math.max(verdict.strength, 1) : 0;

  return (
    <PasswordField
      autoComplete="new-password"
      passwordRules={`minlength: ${LIMITS.password.min};`}
      {...field}>
      <View style={styles.bars}>
        {BARS.map(bar => (
          <View key={bar} style={[styles.bar, bar <= lit && {backgroundColor: colors[color]}]} />
        ))}
      </View>
      {!field.error && (
        <View aria-live="polite" style={styles.advice}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <Text variant="caption" color={color} style={styles.words}>
            {t(key, LIMITS.password)}
          </Text>
        </View>
      )}
    </PasswordField>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', gap: space.xs, marginTop: space.xs},
  bar: {flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.divider},
  advice: {flexDirection: 'row', gap: space.xs},
  words: {flex: 1},
});
