import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {colors, radius, sizes} from '../../theme';

const SIZE = 36;
const SHOWN = 6;

/** A row of overlapping avatars, and how many more there are, under one button. */
export function Faces({people, total, label, onPress}) {
  const shown = people.slice(0, total > SHOWN + 1 ? SHOWN : undefined);
  const rest = total - shown.length;

  return (
    <View style={styles.row}>
      {shown.map(person => (
        <Avatar key={person.id} person={person} size={SIZE} style={styles.face} />
      ))}
      {rest > 0 && (
        <View aria-hidden style={[styles.face, styles.rest]}>
          <Text variant="tiny" allowFontScaling={false}>{`+${rest}`}</Text>
        </View>
      )}
      <Tap aria-label={label} onPress={onPress} style={[StyleSheet.absoluteFill, styles.button]}>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center'},
  face: {marginRight: -6, borderWidth: 2, borderColor: colors.white},
  rest: {
    minWidth: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  button: {alignItems: 'flex-end', justifyContent: 'center'},
});
