import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** An inline error, which screen readers announce as it appears. */
export function FieldProblem({id, text}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View id={id} role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="caption" color="error" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.xs},
  text: {flex: 1},
});
