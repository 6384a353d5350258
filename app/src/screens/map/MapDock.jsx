import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_ZOOM} from '../../components/map/geometry';
import {LOGO_SPACE} from '../../components/map/MapCanvas';
import {useBottomSpace} from '../../hooks/useBottomSpace';
import {space} from '../../theme';
import {PlanDeck} from './PlanDeck';
import {useClearOfCard} from './useClearOfCard';

/** What floats above the tabs: the chosen pin's cards, or else `children`. */
export function MapDock({selection: {group, chosen, choose}, camera, children}) {
  const bottom = useBottomSpace() + LOGO_SPACE;
  const [height, setHeight] = useState(0);
  useClearOfCard({
    pin: group?.[0],
    covered: height + LOGO_SPACE,
    camera,
    onLeft: () => choose(null),
  });

  const {zoom} = camera.view;
  const zoomIn = zoom < MAX_ZOOM ? () => camera.moveTo(chosen, zoom + 2) : null;
  return (
    <View
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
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
