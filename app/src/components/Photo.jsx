import {Image} from 'expo-image';
import {serverUrl} from '../services/settings';

/** Shows an upload by its relative `url`, or a local `preview`. With no `label` it is decoration. */
export function Photo({url, preview, label = '', ...props}) {
  const uri = preview ?? serverUrl + url;
  return <Image source={{uri}} recyclingKey={uri} accessibilityLabel={label} {...props} />;
}
