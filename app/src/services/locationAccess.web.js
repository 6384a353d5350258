export const {geolocation} = navigator;

/** A browser asks by itself, when the position is read. */
export const askForLocation = async () => Boolean(geolocation);

export async function mayUseLocation() {
  const permission = await navigator.permissions?.query({name: 'geolocation'});
  return permission?.state === 'granted';
}

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;
