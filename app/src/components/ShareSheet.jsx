import {useEffect, useEffectEvent} from 'react';
import {shareLink} from '../services/share';
import {toastRefusal} from '../services/toasts';

/** Offers `link`, a `{title, text, url}`, to other apps. On a phone the system draws the sheet. */
export function ShareSheet({visible, link, onClose}) {
  const open = useEffectEvent(() => {
    shareLink(link).catch(() => toastRefusal({code: 'share_unavailable'}));
    onClose();
  });

  useEffect(() => {
    if (visible) open();
  }, [visible]);

  return null;
}
