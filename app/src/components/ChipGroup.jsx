import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {FieldFrame} from './FieldFrame';

/** A labelled set of chips that wraps. */
export function ChipGroup({children, ...frame}) {
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} style={styles.chips}>
        {children}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
