import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** How much of the screen's bottom is covered, by the floating tabs or else by the home bar. */
export function useBottomSpace() {
  const {bottom} = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? bottom;
}
