import {MAX_IMAGE_SIDE} from '@local-plans/core/limits';

async function shrink(original) {
  const image = await createImageBitmap(original).catch(() => {
    throw {code: 'not_an_image'};
  });
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map(side => Math.ceil(side * scale));
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  const pen = Object.assign(canvas.getContext('2d'), {
    fillStyle: 'white',
    imageSmoothingQuality: 'high',
  });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, 0, 0, width, height);
  image.close();
  const file = await new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', 0.9));
  return {preview: URL.createObjectURL(file), file};
}

export function choosePhotos(limit) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png,image/webp',
    multiple: limit > 1,
  });
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve([...input.files].map(file => () => shrink(file)));
    input.click();
  });
}
