import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme';
import {Icon} from './Icon';

/** A large icon in a tinted circle, which heads a message. */
export function Halo({icon, alarming}) {
  return (
    <View style={[styles.halo, alarming && styles.alarming]}>
      <Icon name={icon} size={32} color={alarming ? 'error' : 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  alarming: {backgroundColor: colors.errorTint},
});
