import {useEffect, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {showLatestToast} from '../services/toasts';
import {space} from '../theme';
import {ToastCard} from './ToastCard';

const hosts = new Set();
const tellHosts = () => [...hosts].forEach((tell, index) => tell(index === hosts.size - 1));

function drawToast({isVisible, text1, props, hide, onPress}) {
  function press() {
    hide();
    onPress?.();
  }
  return isVisible && <ToastCard tone={props.tone} text={text1} onPress={press} />;
}

const CONFIG = {notice: drawToast};

/**
 * Where toasts appear. A sheet has its own, above the app's. Only the newest host draws, since the
 * library would pick whichever rendered last, and it takes over a toast that is still showing.
 */
export function ToastHost() {
  const {top} = useSafeAreaInsets();
  const [isNewest, setNewest] = useState(false);

  useEffect(() => {
    hosts.add(setNewest);
    tellHosts();
    return () => {
      hosts.delete(setNewest);
      tellHosts();
    };
  }, []);

  useEffect(() => {
    if (isNewest) showLatestToast();
  }, [isNewest]);

  return isNewest && <Toast type="notice" config={CONFIG} topOffset={top + space.ms} />;
}
