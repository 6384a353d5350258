const FILLERS = new Set(['de', 'del', 'el', 'la', 'las', 'los', 'y']);

/** The words without repeats and fillers, so that "Parque de la Paz" finds "Parque Paz". */
export function keywordsOf(words) {
  const keywords = words.filter(word => !FILLERS.has(word));
  return [...new Set(keywords.length ? keywords : words)];
}

/** How words are stored. With a space before each, a word's start can be told from its middle. */
export const spaced = words => ` ${words.join(' ')}`;
