import {StyleSheet} from 'react-native';
import {space} from '../theme';
import {FieldBox} from './FieldBox';
import {Icon} from './Icon';
import {Text} from './Text';

/** What was picked, or with `isEmpty` a prompt to pick, boxed like a field. */
export function PickerFace({icon, iconColor = 'muted', wording, isEmpty, isWrong}) {
  return (
    <FieldBox aria-hidden isWrong={isWrong} style={styles.box}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text
        variant="input"
        color={isEmpty ? 'muted' : 'text'}
        numberOfLines={2}
        style={styles.wording}>
        {wording}
      </Text>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: {gap: 6, paddingLeft: space.ms, paddingRight: 2},
  wording: {flexShrink: 1},
});
