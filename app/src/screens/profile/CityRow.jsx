import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {sizes, space} from '../../theme';

export function CityRow({icon, name, detail, onPress}) {
  return (
    <Tap onPress={onPress} style={styles.row}>
      <Icon name={icon} size={18} />
      <Text color="muted" style={styles.words}>
        <Text variant="link">{name}</Text> {detail}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
});
