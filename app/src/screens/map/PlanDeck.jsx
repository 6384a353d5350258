import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RoundButton} from '../../components/RoundButton';
import {Text} from '../../components/Text';
import {colors, noFocusRing, radius, shadows, space} from '../../theme';
import {PlanCard} from './PlanCard';

const SWIPE_DISTANCE = 40;

/** Props for a view that calls `onSwipe(1)` when swiped left, and `onSwipe(-1)` when swiped right. */
function useSwipe(onSwipe) {
  const start = useRef(0);
  const travel = ({nativeEvent}) => nativeEvent.pageX - start.current;

  return {
    onStartShouldSetResponderCapture({nativeEvent}) {
      start.current = nativeEvent.pageX;
      return false;
    },
    // Taking the touch over also cancels the press of a button that it began on.
    onMoveShouldSetResponderCapture: event => Math.abs(travel(event)) > SWIPE_DISTANCE,
    onResponderRelease: event => onSwipe(travel(event) < 0 ? 1 : -1),
  };
}

/** The cards of the plans that share a pin, one at a time, turned by arrows or a swipe. */
export function PlanDeck({group, chosen, onChoose, onZoomIn}) {
  const {t} = useTranslation();
  const deck = useRef(null);
  const index = group.indexOf(chosen);
  const turn = step => onChoose(group.at((index + step) % group.length).id);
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
              repeats
              kind="solid"
              label={t('map.previous')}
              onPress={() => turn(-1)}
            />
            <Text aria-live="polite" variant="tag" color="white">
              {t('map.position', {position: index + 1, count: group.length})}
            </Text>
            <RoundButton
              icon="chevron-forward"
              repeats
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
