import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** What was picked, or with `isEmpty` a prompt to pick, boxed like a field. */
export function PickerFace({icon, iconColor = 'muted', wording, isEmpty, isWrong}) {
  return (
    <View aria-hidden style={[styles.box, isWrong && styles.wrong]}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text
        variant="input"
        color={isEmpty ? 'muted' : 'text'}
        numberOfLines={1}
        style={styles.wording}>
        {wording}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  wrong: {borderColor: colors.error},
  wording: {flexShrink: 1},
});
