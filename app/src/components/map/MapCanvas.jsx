import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import {MAX_ZOOM, MIN_ZOOM, NO_INSET, SPOT_ZOOM, worldSize} from './geometry';
import {MapPin} from './MapPin';

/** What to leave uncovered above the bottom inset, for Google's logo. */
export const LOGO_SPACE = 32;

// Google's own business and transit markers would compete with the plans.
const MAP_STYLE = ['poi.business', 'transit'].map(featureType => ({
  featureType,
  stylers: [{visibility: 'off'}],
}));

const cameraAt = ({lat, lng}, zoom) => ({center: {latitude: lat, longitude: lng}, zoom});

function viewOf({latitude: lat, longitude: lng, latitudeDelta, longitudeDelta}, width) {
  // Across the antimeridian the difference comes negative.
  const across = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const up = latitudeDelta;
  return {
    center: {lat, lng},
    zoom: Math.round(100 * Math.log2((360 * width) / (across * worldSize(0)))) / 100,
    bounds: [lng - across / 2, lat - up / 2, lng + across / 2, lat + up / 2],
  };
}

/**
 * A map that fills its parent. It opens at `center` and `zoom`, and `ref.moveTo(center, zoom)` moves
 * it. A `still` one takes no touches and follows `center`.
 *
 * - `pins` are `{id, lat, lng, category | count, label, selected}`, and `here` is the device's point.
 * - `inset` is `{top, bottom}`: what other things cover. Centre and bounds are those of the rest.
 * - `onMove({center, zoom, bounds, byUser})` is called once it is drawn, and after each move.
 */
export function MapCanvas({ref, center, zoom = SPOT_ZOOM, pins = [], inset = NO_INSET, ...props}) {
  const {still, here, label, style, onPinPress, onPress, onMove} = props;
  const map = useRef(null);
  const [width, setWidth] = useState(0);
  const [isReady, setReady] = useState(false);
  const [moved, setMoved] = useState(null);

  useImperativeHandle(ref, () => ({moveTo: (...place) => setMoved(cameraAt(...place))}), []);

  // A map that is not ready yet drops what it is told.
  useEffect(() => {
    if (isReady && moved) map.current.animateCamera(moved, {duration: 300});
  }, [isReady, moved]);

  function pressMap({nativeEvent: {action, coordinate}}) {
    // Android tells the map of a marker's press too.
    if (action !== 'marker-press') onPress?.({lat: coordinate.latitude, lng: coordinate.longitude});
  }

  function pressPin({nativeEvent}) {
    const pin = pins.find(({id}) => id === nativeEvent.id);
    if (pin) onPinPress?.(pin);
  }

  const camera = {...cameraAt(center, zoom), heading: 0, pitch: 0};
  return (
    <View
      onLayout={({nativeEvent}) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
      style={[styles.map, still && styles.still, style]}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={label}
        style={styles.map}
        customMapStyle={MAP_STYLE}
        userInterfaceStyle="light"
        {...(still ? {camera, liteMode: true} : {initialCamera: camera})}
        mapPadding={isReady ? {left: 0, right: 0, ...inset} : undefined}
        paddingAdjustmentBehavior="never"
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
        showsUserLocation={Boolean(here)}
        onMapReady={() => setReady(true)}
        onPress={pressMap}
        onMarkerPress={pressPin}
        onRegionChangeComplete={(region, {isGesture}) =>
          width && onMove?.({...viewOf(region, width), byUser: Boolean(isGesture)})
        }>
        {pins.map(({id, lat, lng, category, count, label, selected}) => (
          <MapPin
            key={count ? `${id} ${count} ${selected}` : id}
            {...{id, lat, lng, category, count, label, selected}}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  still: {pointerEvents: 'none'},
});
