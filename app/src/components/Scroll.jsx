import {ScrollView, StyleSheet} from 'react-native';
import {useBottomSpace} from '../hooks/useBottomSpace';
import {space} from '../theme';

/** A screen's scrolling body: padded, spaced, and clear of the tabs and the home bar. */
export function Scroll({contentStyle, ...props}) {
  const paddingBottom = useBottomSpace() + space.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.md, padding: space.md},
});
