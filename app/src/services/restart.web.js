/** Offline, a reload would trade the app and its saved plans for the browser's error page. */
export function restartApp() {
  if (navigator.onLine) window.location.reload();
}
