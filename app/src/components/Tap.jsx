import {Pressable, StyleSheet} from 'react-native';
import {singleTap} from '../services/singleTap';

/**
 * Anything that can be pressed. `on` makes it a toggle and says which way it stands. A double tap
 * presses it once, unless it `repeats`, as an arrow that turns pages does.
 */
export function Tap({on, disabled, repeats, onPress, style, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={repeats ? onPress : singleTap(onPress)}
      aria-pressed={on}
      accessibilityState={{selected: on}}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});
