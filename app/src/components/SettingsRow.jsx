import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme';
import {Icon} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

/**
 * A raised row on a navy page. With `onPress` the whole row acts; otherwise `trailing` may hold a
 * control. `leading` stands in place of the icon.
 */
export function SettingsRow({icon, leading, label, detail, destructive, trailing, onPress}) {
  const ink = destructive ? 'errorOnNavy' : 'white';
  const Row = onPress ? Tap : View;
  return (
    <Row onPress={onPress} style={styles.row}>
      {leading ?? <Icon name={icon} size={22} color={ink} />}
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
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="mutedOnNavy" />)}
    </Row>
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
