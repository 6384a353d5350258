import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

/** An empty or failed state, with its way out: `action` is `{label, onPress}`. */
export function Outcome({icon, title, hint, action, style}) {
  return (
    <View style={[styles.outcome, style]}>
      {icon && (
        <View style={styles.halo}>
          <Icon name={icon} size={32} color="primary" />
        </View>
      )}
      <Text variant="strong" align="center">
        {title}
      </Text>
      {hint && (
        <Text color="muted" align="center">
          {hint}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {alignItems: 'center', gap: space.sm, padding: space.lg},
  halo: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  action: {marginTop: space.sm, paddingHorizontal: space.lg},
});
