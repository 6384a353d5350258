import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme';
import {Icon} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

/** A raised row on a navy page, all of which can be pressed. */
export function SettingsRow({icon, label, detail, destructive, onPress}) {
  const ink = destructive ? 'errorOnNavy' : 'white';
  return (
    <Tap onPress={onPress} style={styles.row}>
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
      <Icon name="chevron-forward" size={18} color="mutedOnNavy" />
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
});
