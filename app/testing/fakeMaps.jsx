import {useImperativeHandle} from 'react';
import {View} from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** What the app asks of any map through its ref. */
export const mapCommands = {
  animateCamera: jest.fn(),
};

export const Marker = props => <View testID="map-marker" {...props} />;

export default function MapView({ref, ...props}) {
  useImperativeHandle(ref, () => mapCommands);
  return <View testID="map-view" {...props} />;
}
