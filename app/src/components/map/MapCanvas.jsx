import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import {boundsAround, MAX_ZOOM, MIN_ZOOM, NO_INSET, worldSize} from './geometry';
import {MapPin} from './MapPin';

/** What to leave uncovered above the bottom inset, for Google's logo. */
export const LOGO_SPACE = 32;

// Google's own business and transit markers would compete with the plans.
const MAP_STYLE = ['poi.business', 'transit'].map(featureType => ({
  featureType,
  stylers: [{visibility: 'off'}],
}));

/** The props that only one platform reads. */
const platformProps = still =>
  Platform.OS === 'android'
    ? {liteMode: still, toolbarEnabled: false, moveOnMarkerPress: false}
    : {paddingAdjustmentBehavior: 'never'};

const keyOf = ({id, category, count, going, selected}) =>
  [id, category, count, going, selected].join();

const pointOf = ({latitude, longitude}) => ({lat: latitude, lng: longitude});

const cameraAt = ({lat, lng}, zoom) => ({center: {latitude: lat, longitude: lng}, zoom});

/** Across the antimeridian the library reports a negative width. */
function zoomOf({longitudeDelta}, width) {
  const share = ((longitudeDelta + 360) % 360 || 360) / 360;
  return Math.round(100 * Math.log2(width / share / worldSize(0))) / 100;
}

/**
 * A map that fills its parent. It opens at `center` and `zoom`, and `ref.moveTo(center, zoom)` moves
 * it. A `still` one takes no touches and follows `center`.
 *
 * - `pins` are `{id, lat, lng, category | count, going, label, selected}`. `here` is the device's point.
 * - `inset` is `{top, bottom}`: what other things cover. Centre and bounds are those of the rest.
 * - `guided` adds a scale and arrows to the nearest places in a browser, whose map has no streets.
 * - `onMove({center, zoom, bounds, byUser})` is called once it is drawn, and after each move.
 * - `onGlide(center)` is called throughout a move that the user began.
 */
export function MapCanvas({ref, center, zoom, pins = [], inset = NO_INSET, ...props}) {
  const {still, here, label, onPinPress, onPress, onMove, onGlide} = props;
  const map = useRef(null);
  const shownCenter = useRef(center);
  const [size, setSize] = useState(null);
  const [isReady, setReady] = useState(false);
  const [moved, setMoved] = useState(null);

  useImperativeHandle(ref, () => ({moveTo: (...view) => setMoved(cameraAt(...view))}), []);

  // A map that is not ready yet drops what it is told.
  useEffect(() => {
    if (isReady && moved) map.current.animateCamera(moved, {duration: 300});
  }, [isReady, moved]);

  function report(middle, level, byUser = false) {
    shownCenter.current = middle;
    const bounds = boundsAround(middle, level, size.width, size.height - inset.top - inset.bottom);
    onMove?.({center: middle, zoom: level, bounds, byUser});
  }

  // The first view is known before Google has drawn it, so pins need not wait for its report.
  const isMeasured = Boolean(size);
  const reportOpening = useEffectEvent(() => report(center, zoom));
  useEffect(() => {
    if (isMeasured) reportOpening();
  }, [isMeasured]);

  function pressMap({nativeEvent: {action, coordinate}}) {
    // Android tells the map of a marker's press too.
    if (action !== 'marker-press') onPress?.(pointOf(coordinate));
  }

  function pressPin(pin) {
    // iOS has no `moveOnMarkerPress` and has begun to centre the pin. A move of our own replaces that.
    if (Platform.OS === 'ios') map.current.animateCamera(cameraAt(shownCenter.current));
    onPinPress?.(pin);
  }

  function follow(region, {isGesture}) {
    shownCenter.current = pointOf(region);
    if (isGesture) onGlide?.(shownCenter.current);
  }

  const camera = {...cameraAt(center, zoom), heading: 0, pitch: 0};
  return (
    <View
      onLayout={({nativeEvent: {layout}}) => layout.width && setSize(layout)}
      style={[styles.map, still && styles.still]}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={label}
        style={styles.map}
        customMapStyle={MAP_STYLE}
        userInterfaceStyle="light"
        {...(still ? {camera} : {initialCamera: camera})}
        {...platformProps(still)}
        mapPadding={isReady ? {left: 0, right: 0, ...inset} : undefined}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        showsMyLocationButton={false}
        showsUserLocation={Boolean(here)}
        onMapReady={() => setReady(true)}
        onPress={pressMap}
        onPoiClick={pressMap}
        onRegionChange={follow}
        onRegionChangeComplete={(region, {isGesture}) =>
          size && report(pointOf(region), zoomOf(region, size.width), isGesture)
        }>
        {pins.map(pin => (
          <MapPin key={keyOf(pin)} pin={pin} onPress={() => pressPin(pin)} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  still: {pointerEvents: 'none'},
});
