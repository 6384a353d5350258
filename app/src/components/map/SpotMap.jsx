import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {findDevice} from '../../services/location';
import {toast} from '../../services/toasts';
import {radius, space} from '../../theme';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {RoundButton} from '../RoundButton';
import {Text} from '../Text';
import {CITY_ZOOM, SPOT_ZOOM} from './geometry';
import {MapCanvas} from './MapCanvas';

const MARK_SIZE = 44;

/** To about ten centimetres. */
const rounded = degrees => Number(degrees.toFixed(6));

/** A map that moves under a fixed mark, so that a finger, a tap and the arrow keys all place it. */
export function SpotMap({center, zoom = CITY_ZOOM + 1, onPick}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const map = useRef(null);
  const view = useRef({center, zoom});
  const note = changes => Object.assign(view.current, changes);

  function moveTo(point, level = view.current.zoom) {
    note({center: point, zoom: level});
    map.current?.moveTo(point, level);
  }

  async function locate() {
    const {point, problem} = await findDevice();
    if (point) moveTo(point, SPOT_ZOOM);
    else toast('info', t(`map.location.${problem}`));
  }

  const zoomBy = steps => moveTo(view.current.center, view.current.zoom + steps);

  function pick() {
    const {lat, lng} = view.current.center;
    onPick({lat: rounded(lat), lng: rounded(lng)});
  }

  return (
    <>
      <Text color="muted">{t('map.spot.hint')}</Text>
      <View style={[styles.frame, {height: Math.min(height / 2, 420)}]}>
        <MapCanvas
          guided
          ref={map}
          center={center}
          zoom={zoom}
          onMove={note}
          onGlide={point => note({center: point})}
          onPress={moveTo}
        />
        <Icon name="location" size={MARK_SIZE} color="error" style={styles.mark} />
        <View style={styles.tools}>
          <RoundButton
            kind="floating"
            icon="add"
            label={t('map.zoomIn')}
            onPress={() => zoomBy(1)}
          />
          <RoundButton
            kind="floating"
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => zoomBy(-1)}
          />
          <RoundButton
            kind="floating"
            icon="locate-outline"
            label={t('map.locate')}
            onPress={locate}
          />
        </View>
      </View>
      <Button label={t('map.spot.use')} onPress={pick} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', borderRadius: radius.lg},
  mark: {position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none'},
  tools: {position: 'absolute', top: space.sm, right: space.sm, gap: space.sm},
});
