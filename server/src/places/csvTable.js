// Finds the table of places in a CSV file: its separator, its header and the rows below that.
import {CsvError, parse} from 'csv-parse/sync';
import {searchWords} from '#core/text';
import {OperatorError} from '../OperatorError.js';

const SEPARATORS = ['\t', ';', ',', '|'];
const HEADER_WITHIN_LINES = 50;
const HEADER_WITHIN_CHARACTERS = 100_000;
const MAX_LINES = 200_000;

// Headings are compared as search words, so `@lat`, `addr:city` and `Categoría` match. Where a file
// has several columns for one field, the first that is filled counts.
const HEADINGS = {
  name: ['name', 'nombre', 'place name', 'nombre del lugar', 'place', 'lugar'],
  lat: ['lat', 'latitude', 'latitud', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'longitud', 'x'],
  city: ['city', 'ciudad', 'localidad', 'addr city'],
  kind: ['kind', 'tipo', 'category', 'categoria', 'leisure', 'amenity', 'tourism', 'shop'],
};
const REQUIRED = ['name', 'lat', 'lng'];

const OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

const headingOf = cell =>
  searchWords(cell.replace(/\(.{0,30}\)/, '').replaceAll('_', ' ')).join(' ');

/** The positions of each field's columns, or null if these cells are not the header. */
function columnsOf(cells) {
  const headings = cells.map(headingOf);
  const columns = {};
  for (const [field, names] of Object.entries(HEADINGS)) {
    columns[field] = names.map(name => headings.indexOf(name)).filter(index => index >= 0);
  }
  return REQUIRED.every(field => columns[field].length) ? columns : null;
}

function findHeader(text) {
  for (const delimiter of SEPARATORS) {
    const options = {delimiter, to_line: HEADER_WITHIN_LINES, skip_records_with_error: true};
    const cells = parse(text, {...OPTIONS, ...options}).find(columnsOf);
    if (cells) return {delimiter, cells};
  }
  throw new OperatorError(
    `No row in the first ${HEADER_WITHIN_LINES} lines names the columns name, lat and lng ` +
      '(or nombre, latitud and longitud).',
  );
}

const countBreaks = cells => cells.join('').match(/\r\n|\n|\r/g)?.length ?? 0;

/**
 * Calls `onRow({line, cells, values, overflows})` for each row that is neither empty nor a heading.
 * `values` holds the text of each field; `overflows` says that the row is wider than the header.
 */
export function forEachRow(text, onRow) {
  const header = findHeader(text.slice(0, HEADER_WITHIN_CHARACTERS));
  const columns = Object.entries(columnsOf(header.cells));
  let [line, inTable] = [1, false];

  function read(record) {
    if (line > MAX_LINES) {
      const limit = MAX_LINES.toLocaleString('en');
      throw new OperatorError(`The file has over ${limit} lines, counting empty ones. Split it.`);
    }
    const cells = record.map(cell => cell.trim());
    if (header.cells.every((cell, index) => cell === record[index])) {
      inTable = true;
    } else if (inTable && cells.some(Boolean)) {
      const firstFilled = indexes => indexes.map(index => cells[index]).find(Boolean);
      const values = Object.fromEntries(columns.map(([field, at]) => [field, firstFilled(at)]));
      onRow({line, cells, values, overflows: cells.slice(header.cells.length).some(Boolean)});
    }
    line += 1 + countBreaks(record);
  }

  try {
    parse(text, {...OPTIONS, delimiter: header.delimiter, on_record: read});
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`Line ${line}: a quotation mark (") is opened and never closed.`);
  }
}
