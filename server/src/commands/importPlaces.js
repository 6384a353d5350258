import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {openContext} from '../context.js';
import {OperatorError} from '../OperatorError.js';
import {readPlacesCsv} from '../places/readPlacesCsv.js';
import {importPlaces} from '../places/storePlaces.js';
import {readSettings} from '../settings.js';

const MAX_MEGABYTES = 25;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

async function readPlaces(file) {
  // `end` is inclusive, so this stops one byte past the limit.
  const bytes = await buffer(createReadStream(file, {end: MAX_BYTES})).catch(error => {
    throw new OperatorError(`The file could not be read (${error.message}).`);
  });
  if (bytes.length > MAX_BYTES) {
    throw new OperatorError(`The file is over ${MAX_MEGABYTES} MB. Split it.`);
  }
  return readPlacesCsv(bytes, line =>
    console.log(`Line ${line} is left out as a row of totals. If it is a place, give it a city.`),
  );
}

export async function run(file) {
  const settings = readSettings(process.env);
  const places = await readPlaces(file).catch(error => {
    error.message = `Nothing was imported from ${file}.\n${error.message}`;
    throw error;
  });

  const ctx = await openContext(settings);
  try {
    const added = await importPlaces(ctx, places);
    console.log(`Places added: ${added}. Already there: ${places.length - added}.`);
  } finally {
    await ctx.close();
  }
}
