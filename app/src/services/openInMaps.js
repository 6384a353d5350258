import {Linking, Platform} from 'react-native';

/** Hands a spot to the device's own map app. Rejects where there is none. */
export function openInMaps({lat, lng, placeName}) {
  // Android's label ends at the first bracket, and `encodeURIComponent` leaves brackets alone.
  const label = encodeURIComponent(placeName).replaceAll('(', '%28').replaceAll(')', '%29');
  const spot = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Linking.openURL(
    Platform.OS === 'ios' ? `maps://?ll=${spot}&q=${label}` : `geo:${spot}?q=${spot}(${label})`,
  );
}
