import {CITIES, citiesMeant, findCities} from '@local-plans/core/cities';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Field} from '../../components/Field';
import {Icon} from '../../components/Icon';
import {SpotPicker} from '../../components/map/SpotPicker';
import {colors, radius, shadows, space} from '../../theme';
import {CityRow} from './CityRow';
import {homeAt} from './useProfileForm';

const SUGGESTIONS = 3;
const WIDE_ZOOM = 3;

/** A city from the bundled list, or any other, which may be marked on a map. */
export function CityField({form, onFocusChange}) {
  const {t} = useTranslation();
  const [isMarking, setMarking] = useState(false);
  const {homeCity, homeLat, homeLng} = form.values;
  const field = form.field('homeCity');

  const isTyped = homeCity.trim() !== '';
  const point = homeLat === null ? null : {lat: homeLat, lng: homeLng};
  const isListed = CITIES.some(({lat, lng}) => lat === homeLat && lng === homeLng);
  const suggestions = isTyped && !point ? findCities(homeCity, SUGGESTIONS) : [];

  const choose = city => form.merge(homeAt(city));
  const isPartial = suggestions.length > 0 && citiesMeant(homeCity).length !== 1;

  return (
    <Field
      {...field}
      label={t('profile.city.label')}
      placeholder={t('profile.city.placeholder')}
      autoComplete="off"
      autoCapitalize="words"
      autoCorrect={false}
      onChangeText={name => choose({name, lat: null, lng: null})}
      onSubmitEditing={isPartial ? () => choose(suggestions[0]) : field.onSubmitEditing}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      trailing={
        <Icon
          name={point ? 'checkmark-circle' : 'search-outline'}
          color={point ? 'success' : 'muted'}
          style={styles.icon}
        />
      }>
      {isTyped && !isListed && (
        <View style={styles.list}>
          {suggestions.map(city => (
            <CityRow
              key={`${city.name} ${city.department}`}
              icon="location-outline"
              name={city.name}
              detail={city.department}
              onPress={() => choose(city)}
            />
          ))}
          <CityRow
            icon="map-outline"
            {...t(point ? 'profile.city.marked' : 'profile.city.mark', {returnObjects: true})}
            onPress={() => setMarking(true)}
          />
        </View>
      )}
      <SpotPicker
        visible={isMarking}
        title={homeCity}
        center={point}
        zoom={point ? undefined : WIDE_ZOOM}
        onPick={picked => choose({name: homeCity, ...picked})}
        onClose={() => setMarking(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: {marginRight: space.md},
  list: {borderRadius: radius.field, backgroundColor: colors.white, boxShadow: shadows.card},
});
