import {MAX_IMAGE_SIDE} from '@local-plans/core/limits';
import {launchImageLibrary} from 'react-native-image-picker';

/**
 * Gives each chosen photo as `prepare()`, which gives its `{preview, file}`, shrunk and ready for a
 * FormData. Some pickers let people choose more than `limit`.
 */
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
  return assets.map(({uri, type, fileName}) => () => ({
    preview: uri,
    file: {uri, type, name: fileName},
  }));
}
