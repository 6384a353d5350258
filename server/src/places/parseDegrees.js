const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const DEGREES = new RegExp(
  `^([+-]?)(${NUMBER}(?:e[+-]?\\d+)?)(?:[°º](?:(${NUMBER})['′’](?:(${NUMBER})(?:["″”]|''))?)?)?([a-z]?)$`,
);

// The sign of each hemisphere's letter. O is for oeste.
export const LATITUDE = {max: 90, letters: {n: 1, s: -1}};
export const LONGITUDE = {max: 180, letters: {e: 1, w: -1, o: -1}};

/** Whether this is a point in Paraguay with its two numbers exchanged, which lies in open sea. */
export const isSwapped = ({lat, lng}) => lng > -28 && lng < -19 && lat > -63 && lat < -54;

/** Reads `-25.28`, `-25,28`, `25.28° S` or `25°16'48"S`. Anything else is null. */
export function parseDegrees(typed, {max, letters}) {
  const plain = typed
    .toLowerCase()
    .replace(/(?<![\d.,])\s|\s(?!\d)/g, '')
    .replace(/^[−–]/, '-')
    .replace(',', '.');
  const match = DEGREES.exec(plain);
  if (!match) return null;

  const [, sign, degrees, minutes = 0, seconds = 0, letter] = match;
  if (minutes >= 60 || seconds >= 60 || (letter && (sign || !letters[letter]))) return null;
  const size = Number(degrees) + minutes / 60 + seconds / 3600;
  return size > max ? null : size * (letters[letter] ?? (sign === '-' ? -1 : 1));
}
