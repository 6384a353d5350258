import {CODE_DIGITS} from '@local-plans/core/limits';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {FieldBox} from '../../components/FieldBox';
import {FieldFrame} from '../../components/FieldFrame';
import {Text} from '../../components/Text';
import {useFieldInput} from '../../hooks/useFieldInput';
import {colors, noFocusRing, space, typography} from '../../theme';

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
  const {isFocused, errorId, inputProps} = useFieldInput({label: t('auth.code.label'), error});
  const current = isFocused && Math.min(value.length, CODE_DIGITS - 1);

  return (
    <FieldFrame error={error} errorId={errorId}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: CODE_DIGITS}, (_, index) => (
            <FieldBox
              key={index}
              isFocused={index === current}
              isWrong={Boolean(error)}
              style={styles.box}>
              <Text variant="heading" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </FieldBox>
          ))}
        </View>
        <TextInput
          {...input}
          {...inputProps}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          // With `caretHidden`, a long press would not offer Paste.
          selectionColor={colors.clear}
          value={value}
          onChangeText={text => onChangeText(readCode(text, value))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: space.sm},
  box: {flex: 1, height: 56, justifyContent: 'center'},
  input: {
    ...typography.input,
    ...noFocusRing,
    color: colors.clear,
    // Android takes a clear colour for an unset one, and iOS gives a fainter view no touches.
    opacity: 0.02,
    // Squeezed to the left edge, so that a tap anywhere puts the caret after the last digit.
    letterSpacing: -9,
  },
});
