import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../theme';
import {Text} from './Text';

/** A dot on the corner of an icon, or with `count` a number. The control's label says it in words. */
export function UnreadMark({count}) {
  return (
    <View aria-hidden testID="unread" style={[styles.dot, count && styles.counted]}>
      {count && (
        <Text variant="tiny" color="white" allowFontScaling={false}>
          {count > 9 ? '9+' : count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -2,
    right: -4,
    minWidth: 12,
    minHeight: 12,
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.round,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
  counted: {minWidth: 20, paddingHorizontal: 3},
});
