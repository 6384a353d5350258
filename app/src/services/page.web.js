/** Screen readers choose their voice by it, and browsers whether to offer a translation. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}

/** Offline, a reload would trade the app and its saved plans for the browser's error page. */
export function reloadPage() {
  if (navigator.onLine) window.location.reload();
}
