/** Rejects where the browser refuses, and without https, where it has no clipboard at all. */
export const copyText = async text => navigator.clipboard.writeText(text);
