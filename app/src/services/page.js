// The web page around the app, which a phone does not have.
export const declareLanguage = () => {};

export const readLinkPage = () => ({});
export const removeLinkPage = () => {};
export const keepPageOffline = () => {};
