import {useId, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radius, sizes, space, typography} from '../theme';
import {FieldFrame} from './FieldFrame';

// In a field of several lines, the return key starts a new one.
const MULTILINE = {enterKeyHint: undefined, onSubmitEditing: undefined, textAlignVertical: 'top'};
// The keyboard stays up between fields. Phones read the first prop, and browsers the second.
const ONE_LINE = {submitBehavior: 'submit', blurOnSubmit: false};

/** A labelled text input. `trailing` sits inside its box, and `children` below it. */
export function Field({label, aside, error, trailing, style, onFocus, onBlur, children, ...input}) {
  const [isFocused, setFocused] = useState(false);
  const errorId = useId();

  return (
    <FieldFrame {...{label, aside, error, errorId, style}}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.wrong]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error && errorId}
          placeholderTextColor={colors.muted}
          style={[styles.input, input.multiline && styles.tall]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
          {...(input.multiline ? MULTILINE : ONE_LINE)}
        />
        {trailing}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  focused: {borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}`},
  wrong: {borderColor: colors.error},
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: {minHeight: 104},
});
