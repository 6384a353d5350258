import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {TOAST_TIME} from '../services/toasts';
import {space} from '../theme';
import {ToastCard} from './ToastCard';

function drawToast({isVisible, text1, props, hide, onPress}) {
  function press() {
    hide();
    onPress?.();
  }
  return isVisible && <ToastCard tone={props.tone} text={text1} onPress={press} />;
}

const CONFIG = {notice: drawToast};

/** Where toasts appear. The last one mounted wins, so a sheet can have its own above it. */
export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return (
    <Toast type="notice" config={CONFIG} topOffset={top + space.ms} visibilityTime={TOAST_TIME} />
  );
}
