import {StyleSheet} from 'react-native';
import {colors, radius, shadows, sizes, space} from '../theme';
import {Icon} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

/** `ground` is what it stands on: `white`, `page` or `map`. */
export function Chip({label, icon, iconColor = 'primary', on, ground = 'white', ...props}) {
  return (
    <Tap on={on} style={[styles.chip, styles[ground], on && styles.on]} {...props}>
      {icon && <Icon name={icon} size={16} color={on ? 'white' : iconColor} />}
      <Text variant="chip" color={on ? 'white' : 'primary'} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  label: {flexShrink: 1},
  white: {backgroundColor: colors.pill},
  page: {backgroundColor: colors.white},
  map: {backgroundColor: colors.white, boxShadow: shadows.floating},
  on: {backgroundColor: colors.primary},
});
