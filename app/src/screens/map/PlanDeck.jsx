import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RoundButton} from '../../components/RoundButton';
import {Text} from '../../components/Text';
import {colors, noFocusRing, radius, shadows, space} from '../../theme';
import {PlanCard} from './PlanCard';
import {useSwipe} from './useSwipe';

/** The cards of the plans that share a pin, one at a time, turned by arrows or a swipe. */
export function PlanDeck({group, chosen, onChoose, onZoomIn}) {
  const {t} = useTranslation();
  const deck = useRef(null);
  const place = group.indexOf(chosen);
  const turn = step => onChoose(group.at((place + step) % group.length).id);
  const swipe = useSwipe(turn);

  // The keyboard would otherwise have to pass every other pin to reach the card.
  const pinId = group[0].id;
  useEffect(() => deck.current.focus?.({preventScroll: true}), [pinId]);

  const isSpread = group.some(({lat, lng}) => lat !== chosen.lat || lng !== chosen.lng);
  return (
    <View ref={deck} role="region" aria-label={chosen.title} tabIndex={-1} style={styles.deck}>
      {group.length > 1 && (
        <View style={styles.tools}>
          <View style={styles.pager}>
            <RoundButton
              icon="chevron-back"
              kind="solid"
              label={t('map.previous')}
              onPress={() => turn(-1)}
            />
            <Text aria-live="polite" variant="tag" color="white">
              {t('map.position', {position: place + 1, count: group.length})}
            </Text>
            <RoundButton
              icon="chevron-forward"
              kind="solid"
              label={t('map.next')}
              onPress={() => turn(1)}
            />
          </View>
          {isSpread && onZoomIn && (
            <RoundButton
              kind="floating"
              icon="expand-outline"
              label={t('map.zoomIn')}
              onPress={onZoomIn}
            />
          )}
        </View>
      )}
      <View {...swipe} style={styles.swipeable}>
        <PlanCard plan={chosen} onClose={() => onChoose(null)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  deck: {gap: space.sm, pointerEvents: 'box-none', ...noFocusRing},
  tools: {flexDirection: 'row', alignSelf: 'center', gap: space.sm},
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  swipeable: {userSelect: 'none'},
});
