/** Screen readers choose their voice by it, and browsers whether to offer a translation. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
