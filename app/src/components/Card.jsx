import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows, space} from '../theme';

export function Card({style, ...props}) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.xl,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
});
