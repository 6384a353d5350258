import {use, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldProblem} from './FieldProblem';
import {Text} from './Text';
import {ProblemContext} from './useProblemScroll';

/** The label above a control, with an optional `aside`, and the error below it. */
export function FieldFrame({label, aside, error, errorId, style, children}) {
  const frame = useRef(null);
  const addProblem = use(ProblemContext);
  useEffect(() => (error ? addProblem?.(frame.current) : undefined), [error, addProblem]);

  return (
    <View ref={frame} collapsable={false} style={[styles.frame, style]}>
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
