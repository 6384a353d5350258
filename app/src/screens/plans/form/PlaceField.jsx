import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge} from '../../../components/Badge';
import {Field} from '../../../components/Field';
import {SPOT_ZOOM} from '../../../components/map/geometry';
import {SpotPicker} from '../../../components/map/SpotPicker';
import {RoundButton} from '../../../components/RoundButton';
import {Tap} from '../../../components/Tap';
import {selectUser} from '../../../store/session';
import {radius, space} from '../../../theme';
import {homeOf} from '../../../utils/homeOf';
import {MiniMap} from '../MiniMap';
import {ChoiceField} from './ChoiceField';
import {PlaceSearch} from './PlaceSearch';

/** A place by search or by pin. Once there is one, its name can be typed over and its pin moved. */
export function PlaceField({form}) {
  const {t} = useTranslation();
  const home = homeOf(useSelector(selectUser));
  const [sheet, setSheet] = useState(null);
  const nameForPin = useRef('');
  const {lat, lng, placeName, category, communityId} = form.values;
  const hasSpot = lat !== null;
  const close = () => setSheet(null);

  function dropPin(name) {
    nameForPin.current = name;
    setSheet('pin');
  }

  function pickFound(found) {
    form.merge({placeName: found.name, lat: found.lat, lng: found.lng});
    close();
  }

  return (
    <>
      {hasSpot ? (
        <Field
          label={t('planForm.place')}
          placeholder={t('planForm.placeName')}
          trailing={
            <RoundButton
              kind="plain"
              icon="search-outline"
              label={t('planForm.changePlace')}
              onPress={() => setSheet('search')}
            />
          }
          {...form.field('placeName', {next: 'capacity'})}>
          <View style={styles.map}>
            <MiniMap lat={lat} lng={lng} category={category ?? 'other'} />
            <Tap onPress={() => dropPin(placeName)} style={[StyleSheet.absoluteFill, styles.move]}>
              <Badge icon="move" label={t('planForm.movePin')} />
            </Tap>
          </View>
        </Field>
      ) : (
        <ChoiceField
          label={t('planForm.place')}
          placeholder={t('planForm.findPlace')}
          icon="location-outline"
          error={form.errorOf('lat')}
          onPress={() => setSheet('search')}
        />
      )}
      <PlaceSearch
        visible={sheet === 'search'}
        communityId={communityId}
        onPick={pickFound}
        onDropPin={dropPin}
        onClose={close}
      />
      <SpotPicker
        visible={sheet === 'pin'}
        title={t('planForm.dropPin')}
        center={hasSpot ? {lat, lng} : home}
        zoom={hasSpot ? SPOT_ZOOM : undefined}
        onPick={spot => form.merge({placeName: nameForPin.current, ...spot})}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden', borderRadius: radius.field},
  move: {alignItems: 'flex-start', padding: space.sm},
});
