import {StyleSheet, TextInput} from 'react-native';
import {useFieldInput} from '../hooks/useFieldInput';
import {colors, noFocusRing, space, typography} from '../theme';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';

// In a field of several lines, the return key starts a new one.
const MULTILINE = {enterKeyHint: undefined, onSubmitEditing: undefined, textAlignVertical: 'top'};
// The keyboard stays up between fields. Phones read the first prop, and browsers the second.
const ONE_LINE = {submitBehavior: 'submit', blurOnSubmit: false};

/** A labelled text input. `trailing` sits inside its box, and `children` below it. */
export function Field({label, aside, error, trailing, style, onFocus, onBlur, children, ...input}) {
  const {isFocused, errorId, inputProps} = useFieldInput({label, error, onFocus, onBlur});

  return (
    <FieldFrame {...{label, aside, error, errorId, style}}>
      <FieldBox isFocused={isFocused} isWrong={Boolean(error)}>
        <TextInput
          placeholderTextColor={colors.muted}
          style={[styles.input, input.multiline && styles.tall]}
          {...inputProps}
          {...input}
          {...(input.multiline ? MULTILINE : ONE_LINE)}
        />
        {trailing}
      </FieldBox>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    ...noFocusRing,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    color: colors.text,
  },
  tall: {minHeight: 104},
});
