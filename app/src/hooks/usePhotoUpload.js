import {MAX_IMAGE_BYTES} from '@local-plans/core/limits';
import {MINUTE} from '@local-plans/core/time';
import {useState} from 'react';
import {request} from '../services/http';
import {choosePhotos} from '../services/photos';
import {toastRefusal} from '../services/toasts';

function upload(file, onProgress) {
  if (file.size > MAX_IMAGE_BYTES) throw {code: 'image_too_large'};
  const data = new FormData();
  data.append('file', file);
  return request({
    method: 'POST',
    url: '/uploads',
    data,
    timeout: 2 * MINUTE,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
  });
}

/**
 * `pick(limit)` lets the user choose photos and uploads them in turn, calling `onUploaded(url)` for
 * each. `uploading` is `{preview, progress}` meanwhile. A failure shows its reason.
 */
export function usePhotoUpload(onUploaded) {
  const [uploading, setUploading] = useState(null);

  async function pick(limit = 1) {
    try {
      for (const {preview, file} of await choosePhotos(limit)) {
        setUploading({preview, progress: 0});
        const {url} = await upload(file, progress => setUploading({preview, progress}));
        onUploaded(url);
      }
    } catch (error) {
      toastRefusal(error);
    } finally {
      setUploading(null);
    }
  }

  return {pick, uploading};
}
