// geo-coordinates-parser reads a pair of coordinates that stands alone. This finds one in a sentence.
import {convert} from 'geo-coordinates-parser';
import {isSwapped} from './parseDegrees.js';

const DECIMALS = 6;

const PART = String.raw`\d{1,2}(?:[.,]\d+)? ?`;
const ANGLE = String.raw`[-+]?\d{1,3}(?: ?° ?${PART}'(?: ?${PART}")?|[.,]\d+(?: ?°)?)`;
const GAP = '(?: ?[,;/] ?| )';
const SPELLINGS = [
  `[NS] ?${ANGLE}${GAP}?[EWO] ?${ANGLE}`,
  `${ANGLE} ?[NS]${GAP}?${ANGLE} ?[EWO](?!\\p{L})`,
  `${ANGLE}${GAP}${ANGLE}`,
];
const PAIR = new RegExp(String.raw`(?<![\p{L}\d-]|\d[.,])(?=(${SPELLINGS.join('|')}))`, 'giu');

// A price (25.500) or an hour (20.30) has no sign, no hemisphere and at most three decimals.
const STARTS_AS_LATITUDE = /^(?:[-+NS]|[\d.,]+ ?[°NS]|\d+[.,]\d{4})/i;

const withPlainMarks = text =>
  text
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\b(?:lat|latitude?|lng|long?|longitude?)\b[.:= ]*/gi, ' ')
    .replace(/\s+/g, ' ');

/** The library knows no O for oeste, and takes 25.29 for degrees and minutes, but not 25.290. */
function respell(pair) {
  const english = pair.toUpperCase().replace('O', 'W');
  if (english.includes("'")) return english;
  return english.replace(/(\d+)[.,](\d+)/g, (_, whole, rest) => `${whole}.${rest.padEnd(3, '0')}`);
}

function readPair(pair) {
  try {
    const {decimalLatitude: lat, decimalLongitude: lng} = convert(respell(pair), DECIMALS);
    return isSwapped({lat, lng}) ? {lat: lng, lng: lat} : {lat, lng};
  } catch {
    return null;
  }
}

/** The first `{lat, lng}` that is written in `text`, if there is one. */
export const findCoordinates = text =>
  [...withPlainMarks(text).matchAll(PAIR)]
    .map(([, pair]) => STARTS_AS_LATITUDE.test(pair) && readPair(pair))
    .find(Boolean);
