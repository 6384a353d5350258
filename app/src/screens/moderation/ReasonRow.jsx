import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {colors, radius, sizes, space} from '../../theme';

const ICONS = {
  spam: 'megaphone-outline',
  harassment: 'hand-left-outline',
  inappropriate: 'eye-off-outline',
  other: 'chatbox-ellipses-outline',
};

export function ReasonRow({reason, on, onPress}) {
  const {t} = useTranslation();
  return (
    <Tap on={on} onPress={onPress} style={[styles.row, on && styles.on]}>
      <Icon name={ICONS[reason]} size={22} color={on ? 'primary' : 'muted'} />
      <Text variant="label" style={styles.label}>
        {t(`safety.reasons.${reason}`)}
      </Text>
      {on && <Icon name="checkmark-circle" size={22} color="primary" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.ms,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: radius.md,
  },
  on: {borderColor: colors.primary, backgroundColor: colors.tint},
  label: {flex: 1},
});
