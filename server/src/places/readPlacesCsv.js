import {LIMITS} from '#core/limits';
import {cleanLine, hasVisibleText, searchWords, textLength} from '#core/text';
import {OperatorError} from '../OperatorError.js';
import {forEachRow} from './csvTable.js';
import {isSwapped, LATITUDE, LONGITUDE, parseDegrees} from './parseDegrees.js';

const PROBLEMS_SHOWN = 10;
const TOTAL_LABEL =
  /^(grand? |sub ?|suma )?(total|totals|totales|sum|suma|average|promedio)( general)?( \d+)?$/;

class BadRow extends Error {}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new OperatorError('The file is not UTF-8 text. Save it again as "CSV UTF-8".');
  }
}

function readText(field, typed = '') {
  const text = cleanLine(typed);
  const {max} = LIMITS.placeName;
  if (/\p{Cc}/u.test(text)) throw new BadRow(`the ${field} holds a control character`);
  if (textLength(text) > max) throw new BadRow(`the ${field} is over ${max} characters long`);
  return hasVisibleText(text) ? text : null;
}

function readDegrees(field, typed, axis) {
  if (!typed) throw new BadRow(`the ${field} is missing`);
  const degrees = parseDegrees(typed, axis);
  if (degrees !== null) return degrees;
  const shown = JSON.stringify(typed.slice(0, 40));
  throw new BadRow(`the ${field} ${shown} is not degrees from -${axis.max} to ${axis.max}`);
}

/** A row that a spreadsheet adds below its table: a word such as "Total", and then only figures. */
function isTotalRow({cells}) {
  const [label, ...others] = cells.filter(cell => /\p{L}/u.test(cell));
  return Boolean(label) && !others.length && TOTAL_LABEL.test(searchWords(label).join(' '));
}

function readPlace({values, overflows}) {
  const quoteAdvice = 'put quotes around a name or number that holds the separator';
  if (overflows) throw new BadRow(`there are more cells than headings; ${quoteAdvice}`);
  const name = readText('name', values.name);
  if (!name) throw new BadRow('the name is missing');

  const lat = readDegrees('latitude', values.lat, LATITUDE);
  const lng = readDegrees('longitude', values.lng, LONGITUDE);
  // What `-25,28,-57,63` looks like when commas also separate the cells.
  if (Number.isInteger(lat) && Number.isInteger(lng)) {
    throw new BadRow(`${lat} and ${lng} have no decimals, so they mark no place; ${quoteAdvice}`);
  }
  if (isSwapped({lat, lng})) throw new BadRow('the latitude and longitude are swapped');

  return {name, city: readText('city', values.city), kind: readText('kind', values.kind), lat, lng};
}

/**
 * Gives every place in the file, or throws an error that names the first bad rows by line. A row of
 * totals is left out, and its line is given to `onTotalRow`.
 */
export function readPlacesCsv(bytes, onTotalRow) {
  const [places, problems] = [[], []];
  const refuse = (...more) => new OperatorError([...problems, ...more].join('\n'));

  forEachRow(decode(bytes), row => {
    try {
      if (isTotalRow(row)) onTotalRow?.(row.line);
      else places.push(readPlace(row));
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      if (problems.length === PROBLEMS_SHOWN) throw refuse('There are more bad rows below these.');
      problems.push(`Line ${row.line}: ${error.message}.`);
    }
  });

  if (problems.length) throw refuse();
  if (!places.length) throw refuse('The file has no rows below its header.');
  return places;
}
