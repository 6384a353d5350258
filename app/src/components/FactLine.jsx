import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function FactLine({icon, text}) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="primary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.sm},
  text: {flex: 1},
});
