import {MINUTE} from '@local-plans/core/time';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {request} from '../services/http';
import {choosePhotos} from '../services/photos';
import {toast, toastRefusal} from '../services/toasts';

/**
 * `pick(limit)` lets the user choose photos and uploads them in turn, calling `onUploaded(url)` for
 * each. `uploading` is `{preview, progress, stop}` meanwhile. A failure shows its reason.
 */
export function usePhotoUpload(onUploaded) {
  const {t} = useTranslation();
  const [uploading, setUploading] = useState(null);
  const batch = useRef(null);
  useEffect(() => () => batch.current?.abort(), []);

  async function upload(prepare, {signal}) {
    const show = state => setUploading({progress: 0, ...state, stop: () => batch.current.abort()});
    show();
    const {preview, file} = await prepare();
    show({preview});
    const data = new FormData();
    data.append('file', file);
    const {url} = await request({
      method: 'POST',
      url: '/uploads',
      data,
      signal,
      timeout: 2 * MINUTE,
      onUploadProgress: ({progress = 0}) => setUploading(state => state && {...state, progress}),
    });
    onUploaded(url);
  }

  async function pick(limit = 1) {
    const photos = (await choosePhotos(limit).catch(toastRefusal)) ?? [];
    const current = (batch.current = new AbortController());
    let room = limit;
    while (photos.length && room && !current.signal.aborted) {
      await upload(photos.shift(), current).then(() => room--, toastRefusal);
    }
    if (photos.length && !room) toast('info', t('posts.leftOut', {count: photos.length}));
    setUploading(null);
  }

  return {pick, uploading};
}
