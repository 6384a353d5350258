import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, space} from '../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

/** A message that stays in view. `tone` is `warning` or `info`; `action` is `{label, onPress}`. */
export function Banner({tone = 'warning', icon, text, action, style, children}) {
  return (
    <View role="status" style={[styles.banner, styles[tone], style]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="chip" style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="text" small {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.ms,
    paddingRight: space.xs,
    borderRadius: radius.md,
  },
  warning: {backgroundColor: colors.warningTint},
  info: {backgroundColor: colors.tint},
  text: {flex: 1, paddingVertical: space.sm},
});
