/** Guaraní speakers get Spanish, Paraguay's other official language. */
export const languageOf = headers =>
  /^(es|gn)\b/i.test(headers['accept-language'] ?? '') ? 'es' : 'en';
