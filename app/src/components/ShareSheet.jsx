import {useEffect, useEffectEvent} from 'react';
import {Share} from 'react-native';
import {toastRefusal} from '../services/toasts';

/** Offers `link`, a `{title, text, url}`, to other apps. On a phone the system draws the sheet. */
export function ShareSheet({visible, link, onClose}) {
  const open = useEffectEvent(() => {
    const {title, text, url} = link;
    // The link goes in the message, as Android takes nothing else.
    Share.share({title, message: `${text}\n${url}`}, {dialogTitle: title, subject: title}).catch(
      () => toastRefusal({code: 'share_unavailable'}),
    );
    onClose();
  });

  useEffect(() => {
    if (visible) open();
  }, [visible]);

  return null;
}
