import {Image, StyleSheet, View} from 'react-native';
import {colors} from '../theme';

/** The navy ground with its faint doodles. */
export function Navy({style, children, ...props}) {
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
  doodles: {position: 'absolute', top: 0, left: 0, width: '100%', height: '100%'},
});
