import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Marker} from 'react-native-maps';
import {categoryLooks, colors, radius, shadows, sizes, space} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {PIN_IMAGES} from './pinImages';

const CENTRE = {x: 0.5, y: 0.5};
const DRAWING_TIME = 300;

/**
 * A marker on the phone's map. It is drawn once, so give it a new key when its look changes.
 *
 * A plain pin on Android is a ready-made `image`, which is cheaper than a view. On iOS the library
 * loads both `image` and `icon` through the bridge that React Native has removed, so they stay blank.
 */
export function MapPin({pin: {lat, lng, category, count, going, label, selected}, onPress}) {
  const isImage = Platform.OS === 'android' && !count && !going;
  // Google copies a marker's view into a bitmap, on every frame for as long as it is tracked.
  const [isDrawn, setDrawn] = useState(isImage);
  const look = categoryLooks[category];
  return (
    <Marker
      onPress={onPress}
      coordinate={{latitude: lat, longitude: lng}}
      anchor={CENTRE}
      accessibilityLabel={label}
      zIndex={selected ? 1 : 0}
      tracksViewChanges={!isDrawn}
      image={isImage ? PIN_IMAGES[category][selected ? 1 : 0] : undefined}>
      {!isImage && (
        <View
          collapsable={false}
          onLayout={() => setTimeout(() => setDrawn(true), DRAWING_TIME)}
          style={[styles.pin, selected && styles.selected]}>
          <View style={[styles.disc, styles.face, look && {backgroundColor: look.color}]}>
            {look ? (
              <Icon name={look.icon} size={selected ? 25 : 19} color="white" />
            ) : (
              <Text variant="tag" color="white" allowFontScaling={false}>
                {count}
              </Text>
            )}
          </View>
          {going && (
            <View testID="going-mark" style={[styles.disc, styles.going]}>
              <Icon name="checkmark" size={12} color="accent" />
            </View>
          )}
        </View>
      )}
    </Marker>
  );
}

const styles = StyleSheet.create({
  pin: {width: sizes.touch, height: sizes.touch, padding: space.xs},
  selected: {width: 56, height: 56},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.white,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  face: {flex: 1, borderWidth: 2.5, boxShadow: shadows.card},
  going: {position: 'absolute', top: 0, right: 0, width: 19, height: 19, borderWidth: 1.5},
});
