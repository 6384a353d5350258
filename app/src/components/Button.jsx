import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {colors, radius, sizes, space} from '../theme';
import {Icon} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

const INK = {
  solid: 'white',
  danger: 'white',
  outline: 'primary',
  light: 'primary',
  text: 'primary',
};

/**
 * `kind` is `solid`, `outline`, `danger`, `light` (on navy) or `text`. `pill` rounds it fully and
 * `small` fits it in a row. While `busy` it keeps its place and focus, and ignores presses.
 */
export function Button({
  kind = 'solid',
  label,
  icon,
  color,
  pill,
  small,
  busy,
  onPress,
  style,
  ...props
}) {
  const ink = color ?? INK[kind];
  const variant = (small && 'tag') || (kind === 'text' ? 'link' : 'strong');
  return (
    <Tap
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, small && styles.small, styles[kind], pill && styles.pill, style]}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden size={16} color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 20} color={ink} />
      )}
      <Text variant={variant} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: {flexShrink: 1},
  small: {minHeight: sizes.touch, gap: space.xs, paddingHorizontal: 14},
  pill: {borderRadius: radius.round},
  solid: {backgroundColor: colors.primary},
  danger: {backgroundColor: colors.error},
  light: {backgroundColor: colors.white},
  outline: {borderWidth: 1.5, borderColor: colors.primary},
  text: {minHeight: sizes.touch, minWidth: sizes.touch, paddingHorizontal: space.sm},
});
