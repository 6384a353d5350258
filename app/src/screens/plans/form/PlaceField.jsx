import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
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
import {usePlacePin} from './usePlacePin';

/** A place by search or by pin. Once there is one, its name can be typed over and its pin moved. */
export function PlaceField({form}) {
  const {t} = useTranslation();
  const home = homeOf(useSelector(selectUser));
  const {pin, doubt, ...place} = usePlacePin(form);
  const [sheet, setSheet] = useState(null);
  const onPinPicked = useRef(null);
  const {category, communityId} = form.values;
  const name = form.field('placeName', {next: 'capacity'});
  const close = () => setSheet(null);

  function openPicker(onPicked) {
    onPinPicked.current = onPicked;
    setSheet('pin');
  }

  function pickFound(found) {
    if (found.kind === 'point') place.drop(found, '');
    else place.choose(found);
    close();
  }

  function leaveName(event) {
    place.finishNaming();
    name.onBlur(event);
  }

  return (
    <>
      {pin ? (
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
          {...name}
          error={name.error ?? (doubt && form.errorOf('lat') && t('planForm.confirmPinFirst'))}
          onChangeText={place.rename}
          onBlur={leaveName}>
          <View style={styles.map}>
            <MiniMap lat={pin.lat} lng={pin.lng} category={category ?? 'other'} />
            <Tap
              onPress={() => openPicker(place.confirm)}
              style={[StyleSheet.absoluteFill, styles.move]}>
              <Badge icon="move" label={t('planForm.movePin')} />
            </Tap>
          </View>
          {doubt && (
            <Banner
              icon="help-circle-outline"
              text={t(`planForm.pinDoubts.${doubt}`)}
              action={{label: t('planForm.confirmPin'), onPress: () => place.confirm(pin)}}
            />
          )}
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
        onDropPin={typed => openPicker(point => place.drop(point, typed))}
        onClose={close}
      />
      <SpotPicker
        visible={sheet === 'pin'}
        title={t('planForm.dropPin')}
        center={pin ?? home}
        zoom={pin ? SPOT_ZOOM : undefined}
        onPick={point => onPinPicked.current(point)}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden', borderRadius: radius.field},
  move: {alignItems: 'flex-start', padding: space.sm},
});
