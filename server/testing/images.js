import sharp from 'sharp';

export const plainImage = (width, height, background = 'teal') =>
  sharp({create: {width, height, channels: 4, background}});

export function formWith(bytes, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

/** Uploads the bytes, or a small image, as `client`. Gives the URL. */
export async function uploadImage(client, bytes) {
  const form = formWith(bytes ?? (await plainImage(8, 8).png().toBuffer()));
  return (await client.post('/uploads', form)).url;
}
