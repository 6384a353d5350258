import {StyleSheet, View} from 'react-native';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {colors, radius, sizes, space} from '../../theme';

/** Tabs within a screen. `labels` maps each tab's name to its words. */
export function Segments({labels, value, onChange}) {
  return (
    <View role="tablist" style={styles.track}>
      {Object.entries(labels).map(([name, label]) => (
        <Tap
          key={name}
          role="tab"
          aria-selected={name === value}
          onPress={() => onChange(name)}
          style={[styles.segment, name === value && styles.chosen]}>
          <Text variant="tag" align="center" color={name === value ? 'white' : 'primary'}>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.divider},
  segment: {
    minHeight: sizes.touch,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  chosen: {backgroundColor: colors.primary},
});
