import {initialsOf} from '@local-plans/core/text';
import {StyleSheet, View} from 'react-native';
import {colors, fonts, radius} from '../theme';
import {Icon} from './Icon';
import {Photo} from './Photo';
import {Text} from './Text';

/** A person's photo, or their initials. `person` is null for a deleted account. */
export function Avatar({person, preview, size = 40, style}) {
  const initials = initialsOf(person?.displayName ?? '');
  const letters = {fontSize: size * 0.36, lineHeight: size * 0.5};
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}, style]}>
      {initials ? (
        <Text allowFontScaling={false} style={[styles.initials, letters]}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="muted" />
      )}
      {(preview || person?.photoUrl) && (
        <Photo url={person?.photoUrl} preview={preview} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  initials: {fontFamily: fonts.bold},
});
