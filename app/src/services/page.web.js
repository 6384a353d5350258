/** Screen readers choose their voice by it, and browsers whether to offer a translation. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}

const linkPage = () => document.getElementById('link');

/** What the server wrote into a shared link's page, and whether its button was pressed already. */
export const readLinkPage = () => ({
  preview: JSON.parse(linkPage()?.dataset.preview ?? null),
  wasPressed: location.hash === '#join',
});

/** The press goes too, or a reload would count it again. */
export function removeLinkPage() {
  linkPage()?.remove();
  history.replaceState(history.state, '', location.pathname + location.search);
}

/** Has the browser keep the app's files. Only https pages and localhost may. */
export function keepPageOffline() {
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
