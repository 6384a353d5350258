import {StyleSheet} from 'react-native';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {sizes} from '../../theme';

/** A question and its answer in one line, all of which can be pressed. */
export function TextLink({question, label, onPress}) {
  return (
    <Tap onPress={onPress} style={styles.link}>
      <Text color="muted" align="center">
        {question} <Text variant="link">{label}</Text>
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: {minHeight: sizes.touch, justifyContent: 'center'},
});
