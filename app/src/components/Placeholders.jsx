import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme';

const useNativeDriver = Platform.OS !== 'web';

/** Pulsing cards that stand in for content while nothing is cached. */
export function Placeholders({count = 4, height = 84}) {
  const {t} = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    // As an interaction, the endless pulse would keep lists from drawing more rows.
    const fade = toValue =>
      Animated.timing(opacity, {toValue, duration: 700, useNativeDriver, isInteraction: false});
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(1)]));
    pulse.start();
    return pulse.stop;
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, {opacity}]}>
      {Array.from({length: count}, (_, index) => (
        <View key={index} style={[styles.card, {height}]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: space.ms},
  card: {borderRadius: radius.xl, backgroundColor: colors.divider},
});
