export function choosePhotos(limit) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png,image/webp',
    multiple: limit > 1,
  });
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...input.files].slice(0, limit).map(file => ({preview: URL.createObjectURL(file), file})),
      );
    input.click();
  });
}
