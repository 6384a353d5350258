import {Pressable, StyleSheet} from 'react-native';

/** Anything that can be pressed. `on` makes it a toggle and says which way it stands. */
export function Tap({on, disabled, style, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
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
