import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme';
import {Icon} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

/** A raised row on a navy page, all of which can be pressed. With `on`, it is a switch. */
export function SettingsRow({icon, label, detail, destructive, on, onPress}) {
  const isSwitch = on !== undefined;
  const ink = destructive ? 'errorOnNavy' : 'white';
  return (
    <Tap
      {...(isSwitch && {role: 'switch', 'aria-checked': on})}
      onPress={onPress}
      style={styles.row}>
      <Icon name={icon} size={22} color={ink} />
      <View style={styles.words}>
        <Text variant="link" color={ink}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" color="mutedOnNavy">
            {detail}
          </Text>
        )}
      </View>
      {isSwitch ? (
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      ) : (
        <Icon name="chevron-forward" size={18} color="mutedOnNavy" />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
  words: {flex: 1},
  track: {width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.mutedOnNavy},
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.primary},
});
