import {StyleSheet} from 'react-native';
import {colors, radius, shadows, sizes} from '../theme';
import {Icon} from './Icon';
import {Tap} from './Tap';

const INK = {glass: 'white', solid: 'white', floating: 'primary', plain: 'muted'};

/** An icon that acts. `kind` is `glass` (on navy), `solid`, `floating` (over a map) or `plain`. */
export function RoundButton({kind = 'glass', icon, label, style, ...props}) {
  return (
    <Tap aria-label={label} style={[styles.button, styles[kind], style]} {...props}>
      <Icon name={icon} size={22} color={INK[kind]} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  glass: {backgroundColor: colors.glass},
  solid: {backgroundColor: colors.primary},
  floating: {backgroundColor: colors.white, boxShadow: shadows.floating},
});
