import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Button} from './Button';
import {Halo} from './Halo';
import {Text} from './Text';

/** An empty or failed state, with its way out: `action` is `{label, onPress}`. */
export function Outcome({icon, title, hint, action, style}) {
  return (
    <View style={[styles.outcome, style]}>
      {icon && <Halo icon={icon} />}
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
  action: {marginTop: space.sm, paddingHorizontal: space.lg},
});
