import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Marker} from 'react-native-maps';
import {colors, radius, sizes} from '../../theme';
import {Text} from '../Text';
import {PIN_IMAGES} from './pinImages';

const CENTRE = {x: 0.5, y: 0.5};
const DRAWING_TIME = 300;

/** A marker on the phone's map. Give it a new key when its count or selection changes. */
export function MapPin({pin: {lat, lng, category, count, label, selected}, onPress}) {
  // Google copies a marker's view into a bitmap, on every frame for as long as it is tracked.
  const [isDrawn, setDrawn] = useState(!count);
  return (
    <Marker
      onPress={onPress}
      coordinate={{latitude: lat, longitude: lng}}
      anchor={CENTRE}
      accessibilityLabel={label}
      zIndex={selected ? 1 : 0}
      tracksViewChanges={!isDrawn}
      image={count ? undefined : PIN_IMAGES[category][selected ? 1 : 0]}>
      {count && (
        <View
          collapsable={false}
          onLayout={() => setTimeout(() => setDrawn(true), DRAWING_TIME)}
          style={[styles.count, selected && styles.selected]}>
          <Text variant="link" color="white" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </Marker>
  );
}

const styles = StyleSheet.create({
  count: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  selected: {width: 52, height: 52},
});
