import {Text as NativeText} from 'react-native';
import {colors, typography} from '../theme';

/** `variant` names a style in `typography`; `color` names one of `colors`, or is a colour. */
export function Text({variant = 'body', color = 'text', align, style, ...props}) {
  const look = {color: colors[color] ?? color, textAlign: align};
  return <NativeText style={[typography[variant], look, style]} {...props} />;
}
