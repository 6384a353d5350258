import {useEffect, useState, useSyncExternalStore} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {currentToast, watchToasts} from '../services/toasts';
import {space} from '../theme';
import {ToastCard} from './ToastCard';
import {WaitingPill} from './WaitingPill';

const hosts = new Set();
const tellHosts = () => [...hosts].forEach((tell, index) => tell(index === hosts.size - 1));

const CONFIG = {notice: ({isVisible, props}) => isVisible && <ToastCard {...props} />};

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

  const current = useSyncExternalStore(watchToasts, currentToast);
  useEffect(() => {
    if (!isNewest) return;
    if (current) Toast.show({props: current});
    else Toast.hide();
  }, [isNewest, current]);

  return (
    isNewest && (
      <>
        <WaitingPill top={top} />
        <Toast
          type="notice"
          config={CONFIG}
          autoHide={false}
          swipeable={false}
          topOffset={top + space.ms}
        />
      </>
    )
  );
}
