import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useConfigQuery} from '../../store/api';
import {colors, mapColors, radius, space} from '../../theme';
import {LoadFailure} from '../LoadFailure';
import {Text} from '../Text';
import {CITY_ZOOM, NO_INSET} from './geometry';
import {mapCredits} from './mapCredits';

/** What to leave uncovered above the bottom inset, for the credit. */
export const LOGO_SPACE = space.lg;

const NO_PINS = [];
const CONFIG_LASTS_SECONDS = 300;

// Leaflet and the outline are one lazy chunk, because the bundler moves a module that two chunks share
// into the main bundle. The download starts as soon as a screen that could show a map is loaded.
const loadLeaflet = () => import('./leaflet/createMap').catch(() => null);
loadLeaflet();

function useLeaflet() {
  const isOnline = useSelector(state => state.api.config.online);
  const [leaflet, setLeaflet] = useState();
  const load = () => loadLeaflet().then(setLeaflet);
  useEffect(() => {
    load();
  }, [isOnline]);
  return {createMap: leaflet?.createMap, hasFailed: leaflet === null, load};
}

/** The browser's twin of MapCanvas.jsx, which describes the props. */
export function MapCanvas({ref, center, zoom, pins = NO_PINS, inset = NO_INSET, ...props}) {
  const {still, guided, here, label, onPinPress, onPress, onMove, onGlide} = props;
  const {t, i18n} = useTranslation();
  const {createMap, hasFailed, load} = useLeaflet();
  const config = useConfigQuery(undefined, {refetchOnMountOrArgChange: CONFIG_LASTS_SECONDS});
  const element = useRef(null);
  const [map, setMap] = useState(null);
  const [moved, setMoved] = useState(null);

  useImperativeHandle(ref, () => ({moveTo: (center, zoom) => setMoved({center, zoom})}), []);

  const pinPressed = useEffectEvent(pin => onPinPress?.(pin));
  const pressed = useEffectEvent(point => onPress?.(point));
  const settled = useEffectEvent(view => onMove?.(view));
  const glided = useEffectEvent(point => onGlide?.(point));
  const opening = useEffectEvent(() => ({
    center,
    zoom,
    inset,
    still,
    guided,
    language: i18n.language,
    ...moved,
  }));

  useEffect(() => {
    if (!createMap) return;
    const created = createMap(element.current, opening(), {pinPressed, pressed, glided, settled});
    setMap(created);
    return created.remove;
  }, [createMap]);

  const tilesUrl = config.data?.mapTilesUrl;
  const isGroundKnown = Boolean(config.data || config.error);
  useEffect(() => {
    if (isGroundKnown) map?.setGround(tilesUrl);
  }, [map, isGroundKnown, tilesUrl]);

  const {top, bottom} = inset;
  useEffect(() => map?.setInset({top, bottom}), [map, top, bottom]);
  useEffect(() => map?.setHere(here), [map, here]);
  useLayoutEffect(() => map?.setPins(pins), [map, pins]);

  useEffect(() => {
    if (moved) map?.moveTo(moved.center, moved.zoom);
  }, [map, moved]);

  // Close up the outline is blank, and a still map cannot be zoomed out.
  const stillZoom = tilesUrl ? zoom : Math.min(zoom, CITY_ZOOM);
  const {lat, lng} = center;
  useEffect(() => {
    if (still) map?.moveTo({lat, lng}, stillZoom);
  }, [map, still, lat, lng, stillZoom]);

  const credit = tilesUrl ? config.data.mapAttribution : mapCredits;
  return (
    <View style={[styles.map, still && styles.still]}>
      <div ref={element} role="group" aria-label={label ?? t('common.tabs.Map')} />
      {hasFailed && <LoadFailure query={{error: {code: 'offline'}, refetch: load}} />}
      {map && credit && (
        <Text variant="credit" color="muted" style={[styles.credit, {bottom}]}>
          {credit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: mapColors.land},
  still: {pointerEvents: 'none'},
  credit: {
    position: 'absolute',
    right: 0,
    margin: 2,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.sm,
    backgroundColor: colors.white,
    opacity: 0.95,
  },
});
