import {StyleSheet, View} from 'react-native';
import {FieldProblem} from './FieldProblem';
import {Text} from './Text';

/** The label above a control, with an optional `aside`, and the error below it. */
export function FieldFrame({label, aside, error, errorId, style, children}) {
  return (
    <View style={[styles.frame, style]}>
      {label && (
        <Text variant="label">
          {label}
          {aside && <Text variant="chip" color="muted">{` · ${aside}`}</Text>}
        </Text>
      )}
      {children}
      {error && <FieldProblem id={errorId} text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6},
});
