import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

const TONES = {
  fact: ['primary', 'pill'],
  info: ['info', 'tint'],
  success: ['success', 'successTint'],
  warning: ['warning', 'warningTint'],
  error: ['error', 'errorTint'],
};

/** A small pill that states a fact or a status. */
export function Badge({tone = 'fact', icon, label}) {
  const [ink, ground] = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[ground]}]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="tiny" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.xl,
  },
  label: {flexShrink: 1},
});
