import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useBottomSpace} from '../hooks/useBottomSpace';
import {space} from '../theme';
import {ProblemContext, useProblemScroll} from './useProblemScroll';

/** A screen's scrolling body: padded, spaced, and clear of the tabs and the home bar. */
export function Scroll({ref, contentStyle, ...props}) {
  const paddingBottom = useBottomSpace() + space.lg;
  const ownRef = useRef(null);
  const {addProblem, onLayout} = useProblemScroll(ref ?? ownRef);
  return (
    <ProblemContext value={addProblem}>
      <ScrollView
        ref={ref ?? ownRef}
        keyboardShouldPersistTaps="handled"
        onLayout={onLayout}
        contentContainerStyle={[styles.content, {paddingBottom}, contentStyle]}
        {...props}
      />
    </ProblemContext>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.md, padding: space.md},
});
