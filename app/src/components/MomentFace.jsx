import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** A picked day or time in the app's own words, boxed like a field. */
export function MomentFace({icon, wording, isWrong}) {
  return (
    <View aria-hidden style={[styles.box, isWrong && styles.wrong]}>
      <Icon name={icon} size={18} color="muted" />
      <Text variant="input" numberOfLines={1} style={styles.wording}>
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
