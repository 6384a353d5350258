import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {OperatorError} from '../OperatorError.js';
import {readPlacesCsv} from './readPlacesCsv.js';

const read = text => readPlacesCsv(Buffer.from(text));

const PLACE = {name: 'Cancha Ñandutí', city: 'Itauguá', kind: 'pitch', lat: -25.5, lng: -57.25};
const HEADER = 'name,lat,lng,city,kind';
const ROW = 'Cancha Ñandutí,-25.5,-57.25,Itauguá,pitch';
const withPoint = (lat, lng) => `${HEADER}\nCancha Ñandutí,${lat},${lng},Itauguá,pitch`;

const WAYS_TO_SAVE = {
  plainly: `${HEADER}\n${ROW}\n`,
  'by a spreadsheet in Spanish':
    '\ufeffNombre;Latitud;Longitud;Ciudad;Categoría\r\nCancha Ñandutí;-25,5;-57,25;Itauguá;pitch\r\n',
  'by Overpass':
    'name\t@lat\t@lon\taddr:city\tleisure\tamenity\nCancha Ñandutí\t-25.5000000\t-57.2500000\tItauguá\t\tpitch\n',
  'with a title, and empty rows': `sep=,\n"Canchas; 2027" (v2),,\n\n${HEADER}\n,,,,\n${ROW}\n \n`,
  'with other columns, in another order':
    ',TIPO, Longitude (°) ,Notas,Ciudad,LAT,Place_Name\n,pitch,-57.25,"a,\nb",Itauguá,-25.5, Cancha  Ñandutí ',
  'with its header repeated': `${HEADER}\r${ROW}\r${HEADER}\r`,
  'with quoted decimal commas': withPoint('"-25,5"', '"-57,25"'),
  'with typographic minus signs': withPoint('−25.5', '– 57.25'),
  'with hemispheres': withPoint('25.5° S', '57.25 O'),
  'with minutes and seconds': withPoint(`25°30'00"S`, `57° 15' W`),
  'with decomposed accents': `${HEADER}\n${ROW}`.normalize('NFD'),
};

for (const [how, text] of Object.entries(WAYS_TO_SAVE)) {
  test(`reads a file saved ${how}`, () => assert.deepEqual(read(text), [PLACE]));
}

test('city and kind are optional, and quotation marks inside a name are kept', () => {
  assert.deepEqual(read('name,lat,lng\nBar "El Sur",40.4,-3.7'), [
    {name: 'Bar "El Sur"', city: null, kind: null, lat: 40.4, lng: -3.7},
  ]);
});

test('a row of totals is left out and named, and a place called Total is kept', () => {
  const totals = ['Total,-51.2,-114.5', 'TOTAL GENERAL:', 'Promedio,-25.5,-57.25', ',,,Subtotal,2'];
  const kept = ['Total,-25.3,-57.6,,fuel', 'Total Fitness,-25.3,-57.6'];
  const lines = [];
  const bytes = Buffer.from([HEADER, ...kept, ...totals].join('\n'));
  const names = readPlacesCsv(bytes, line => lines.push(line)).map(place => place.name);
  assert.deepEqual(names, ['Total', 'Total Fitness']);
  assert.deepEqual(lines, [4, 5, 6, 7]);
});

const BAD_ROWS = [
  [',-25.5,-57.25', /the name is missing/],
  [`${'x'.repeat(121)},-25.5,-57.25`, /the name is over 120 characters/],
  ['A\0,-25.5,-57.25', /the name holds a control character/],
  ['A,-25.5,-57.25,\x1b[32mLuque', /the city holds a control character/],
  ['Cancha', /the latitude is missing/],
  ['A,-25.280.040,-57.25', /the latitude "-25.280.040" is not degrees from -90 to 90/],
  ['A,-25.5,-5725', /the longitude "-5725" is not degrees/],
  ['A,-2 5.5,-57.25', /the latitude "-2 5.5"/],
  ['A,25.5 W,57.25 S', /the latitude "25.5 W"/],
  ['A,-25.5 S,-57.25', /the latitude "-25.5 S"/],
  ['A,-57.25,-25.5', /the latitude and longitude are swapped/],
  ['A,-25,5,-57,25', /-25 and 5 have no decimals/],
  ['A,0,0', /0 and 0 have no decimals/],
  ['A,-25.5,-57.25,Luque, Central,pitch', /there are more cells than headings/],
  ['"A,-25.5,-57.25', /a quotation mark \("\) is opened and never closed/],
];

for (const [row, problem] of BAD_ROWS) {
  test(`names the line of ${JSON.stringify(row.slice(0, 40))}`, () => {
    const lines = ['Title', '', HEADER, '"Two', 'lines",-25.5,-57.25', row, ROW];
    for (const lineEnd of ['\n', '\r\n']) {
      assert.throws(() => read(lines.join(lineEnd)), {
        message: new RegExp(`^Line 6: ${problem.source}`),
      });
    }
  });
}

test('names the first ten bad rows', () => {
  assert.throws(() => read(`${HEADER}\n${'A,x,y\n'.repeat(30)}`), {
    message: /^(Line \d+: .*\n){10}There are more bad rows/,
  });
});

test('says what is wrong with a file that is no table of places', () => {
  for (const encoding of ['latin1', 'utf16le']) {
    const bytes = Buffer.from(WAYS_TO_SAVE.plainly, encoding);
    assert.throws(() => readPlacesCsv(bytes), /not UTF-8 text/);
  }
  for (const text of ['', ROW, 'name,lat\nA,1'])
    assert.throws(() => read(text), /names the columns/);
  assert.throws(() => read(`${HEADER}\n`), /no rows below its header/);
});

test('a file of over 200,000 lines is refused', () => {
  assert.throws(() => read(`${HEADER}\n${',,,,\n'.repeat(200_000)}`), /over 200,000 lines/);
});

const SEEDED = {seed: 1811, numRuns: 200};

test('any names and points survive any separator', () => {
  const name = fc.stringMatching(/^[A-ZÑ][a-zú,;|"']{0,12}$/);
  const degrees = fc.integer({min: -89_000, max: 0}).map(n => Number((n / 1000 - 1e-4).toFixed(4)));
  const places = fc.array(fc.record({name, lat: degrees, lng: fc.constant(-57.25)}), {
    minLength: 1,
  });
  const quote = cell => `"${String(cell).replaceAll('"', '""')}"`;

  const survives = fc.property(places, fc.constantFrom(...',;\t|'), (rows, separator) => {
    const table = [['name', 'lat', 'lng'], ...rows.map(row => [row.name, row.lat, row.lng])];
    assert.deepEqual(
      read(table.map(cells => cells.map(quote).join(separator)).join('\n')),
      rows.map(row => ({...row, city: null, kind: null})),
    );
  });
  fc.assert(survives, SEEDED);
});

test('any text gives places or a message for the operator', () => {
  const piece = fc.constantFrom(HEADER, ROW, '\n', '\n', '\r', ',', ';', '"', '-2.5', 'A', '\0');
  const answers = fc.property(fc.array(piece, {maxLength: 25, size: 'max'}), pieces => {
    try {
      return read(pieces.join('')).every(place => place.name && Math.abs(place.lat) <= 90);
    } catch (error) {
      return error instanceof OperatorError;
    }
  });
  fc.assert(answers, SEEDED);
});
