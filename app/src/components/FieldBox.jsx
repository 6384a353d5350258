import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes} from '../theme';

/** The outlined box of a field, which shows its focus and its error. */
export function FieldBox({isFocused, isWrong, style, ...props}) {
  const edge = isWrong ? colors.error : colors[isFocused ? 'primary' : 'outline'];
  const look = {borderColor: edge, boxShadow: isFocused ? `inset 0 0 0 1px ${edge}` : undefined};
  return <View style={[styles.box, look, style]} {...props} />;
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
});
