import Ionicons from 'react-native-vector-icons/Ionicons';
import {colors} from '../theme';

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({name, size = 20, color = 'text', style}) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
