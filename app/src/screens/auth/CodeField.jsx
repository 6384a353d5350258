import {CODE_DIGITS} from '@local-plans/core/limits';
import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {FieldFrame} from '../../components/FieldFrame';
import {Text} from '../../components/Text';
import {colors, radius, space, typography} from '../../theme';

/** A whole code pasted after some digits replaces them, and so does typing on past a full one. */
function readCode(text, before) {
  const digits = text.replace(/\D/g, '');
  const added = digits.startsWith(before) ? digits.slice(before.length) : digits;
  const startsAnew = added.length >= CODE_DIGITS || (added && before.length === CODE_DIGITS);
  return (startsAnew ? added : digits).slice(0, CODE_DIGITS);
}

/** One real input, which pastes and autofills like any other, laid over six drawn boxes. */
export function CodeField({value, error, onChangeText, ...input}) {
  const {t} = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const errorId = useId();
  const current = isFocused && Math.min(value.length, CODE_DIGITS - 1);

  return (
    <FieldFrame error={error} errorId={errorId}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: CODE_DIGITS}, (_, index) => (
            <View
              key={index}
              style={[styles.box, index === current && styles.current, error && styles.wrong]}>
              <Text variant="heading" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          {...input}
          aria-label={t('auth.code.label')}
          aria-invalid={Boolean(error)}
          aria-describedby={error && errorId}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor={colors.clear}
          value={value}
          onChangeText={text => onChangeText(readCode(text, value))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: space.sm},
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  current: {borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}`},
  wrong: {borderColor: colors.error},
  input: {
    ...typography.input,
    color: colors.clear,
    // Squeezed to the left edge, so that a tap anywhere puts the caret after the last digit.
    letterSpacing: -9,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
