import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_ZOOM} from '../../components/map/geometry';
import {LOGO_SPACE} from '../../components/map/MapCanvas';
import {useBottomSpace} from '../../hooks/useBottomSpace';
import {space} from '../../theme';
import {centerToReveal} from './framing';
import {PlanDeck} from './PlanDeck';

/** Moves the map until nothing covers the chosen pin. If the user drags it away, calls `onLeft`. */
function useKeepInView({pin, covered, camera, onLeft}) {
  const {view} = camera;
  const center = pin && centerToReveal(pin, view, covered);

  const reveal = useEffectEvent(() => center && camera.moveTo(center));
  useEffect(() => {
    reveal();
  }, [pin?.lat, pin?.lng, covered.top, covered.bottom]);

  const onViewChange = useEffectEvent(() => center && (view.byUser ? onLeft() : reveal()));
  const viewByUser = view.byUser && view;
  useEffect(() => {
    onViewChange();
  }, [viewByUser, view.zoom]);
}

/** What floats above the tabs: the chosen pin's cards, or else `children`. It reports its height. */
export function MapDock({selection: {group, chosen, choose}, camera, covered, onHeight, children}) {
  const bottom = useBottomSpace() + LOGO_SPACE;
  useKeepInView({pin: group?.[0], covered, camera, onLeft: () => choose(null)});

  const {zoom} = camera.view;
  const zoomIn = zoom < MAX_ZOOM ? () => camera.moveTo(chosen, zoom + 2) : null;
  return (
    <View
      onLayout={({nativeEvent}) => onHeight(nativeEvent.layout.height + LOGO_SPACE)}
      style={[styles.dock, {bottom}]}>
      {group ? (
        <PlanDeck group={group} chosen={chosen} onChoose={choose} onZoomIn={zoomIn} />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    right: space.ms,
    left: space.ms,
    zIndex: 2,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
