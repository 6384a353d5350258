/** A browser has no map app to ask for. These addresses open one where it is installed. */
export async function openInMaps({lat, lng, placeName}) {
  const spot = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const url = /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? `https://maps.apple.com/?ll=${spot}&q=${encodeURIComponent(placeName)}`
    : `https://www.google.com/maps/search/?api=1&query=${spot}`;
  window.open(url, '_blank', 'noopener,noreferrer');
}
