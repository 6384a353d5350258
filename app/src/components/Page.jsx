import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {colors} from '../theme';

/** The root of a screen. It gives way to the keyboard. `ground` names one of `colors`. */
export function Page({ground = 'page', children}) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, {backgroundColor: colors[ground]}]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
});
