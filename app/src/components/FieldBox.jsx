import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes} from '../theme';

/** The outlined box of a field, which shows its focus and its error. */
export function FieldBox({isFocused, isWrong, style, ...props}) {
  return (
    <View
      style={[styles.box, isFocused && styles.focused, isWrong && styles.wrong, style]}
      {...props}
    />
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
});
