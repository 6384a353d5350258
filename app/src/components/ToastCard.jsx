import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows, sizes, space} from '../theme';
import {Icon} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

const ICONS = {success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle'};

export function ToastCard({tone, text, onPress}) {
  return (
    <View role="alert" style={styles.frame}>
      <Tap onPress={onPress} style={styles.card}>
        <Icon name={ICONS[tone]} size={22} color={tone} />
        <Text variant="label" style={styles.text}>
          {text}
        </Text>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', maxWidth: sizes.column, paddingHorizontal: space.md},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  text: {flex: 1},
});
