import {Image, StyleSheet, View} from 'react-native';
import {colors} from '../theme';

const TILE = 336;

/** The navy ground with its faint doodles. */
export function PatternedView({style, children, ...props}) {
  return (
    <View style={[styles.ground, style]} {...props}>
      <Image
        aria-hidden
        source={require('../assets/doodles.png')}
        resizeMode="repeat"
        style={styles.doodles}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {overflow: 'hidden', backgroundColor: colors.primary},
  // A repeated image shrinks to fit a box that is smaller than its tile.
  doodles: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    minWidth: TILE,
    minHeight: TILE,
  },
});
