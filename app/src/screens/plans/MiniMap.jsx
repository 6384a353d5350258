import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {MapCanvas} from '../../components/map/MapCanvas';

const ZOOM = 14;

/** A still picture of where a plan is. The words beside it carry the meaning. */
export function MiniMap({lat, lng, category}) {
  const pins = useMemo(() => [{id: 'place', lat, lng, category}], [lat, lng, category]);
  return (
    <View aria-hidden style={styles.frame}>
      <MapCanvas still center={{lat, lng}} zoom={ZOOM} pins={pins} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: 128},
});
