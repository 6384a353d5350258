import {MAX_IMAGE_SIDE} from '@local-plans/core/limits';
import {launchImageLibrary} from 'react-native-image-picker';

/** Gives up to `limit` of `{preview, file}`, where `file` is ready for a FormData. */
export async function choosePhotos(limit) {
  const {assets = [], errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    maxWidth: MAX_IMAGE_SIDE,
    maxHeight: MAX_IMAGE_SIDE,
    quality: 0.9,
    // Hands over JPEG for an iPhone's HEIC.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw {code: 'photos_unavailable'};
  return assets
    .slice(0, limit)
    .map(({uri, type, fileName}) => ({preview: uri, file: {uri, type, name: fileName}}));
}
