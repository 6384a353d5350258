// Seeded input for any schema: mostly acceptable, so that it gets past validation, and partly wild.
import fc from 'fast-check';
import {DAY, toIso} from '#core/time';
import {TEST_TIME} from './server.js';

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e', '%', '_', '\\', "'", '"; --', '<b>', '../..'],
  ...['NaN', '1e999', '-0', '0x10', '9'.repeat(30), 'a'.repeat(3000), '__proto__', 'constructor'],
  ...['2027-02-30T00:00:00Z', '2999-12-31T23:59:59-99:99', '1,2,3,4', '180,-90,-180,90'],
];
const ODD_VALUES = [null, true, 0, -1, 1.5, 1e308, 2 ** 53, [], [[]], [null], {}, {toString: 1}];

export const wild = fc.oneof(
  fc.constantFrom(...ODD_TEXT),
  fc.constantFrom(...ODD_VALUES),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

export const mostly = (usual, weight = 9) => fc.oneof({arbitrary: usual, weight}, wild);

const cursor = fc
  .array(fc.oneof(wild, fc.maxSafeInteger()), {maxLength: 3})
  .map(keys => Buffer.from(JSON.stringify(keys)).toString('base64url'));

/** `known` lists real values, such as ids, which are used wherever one fits a field's pattern. */
function acceptable(name, schema, known) {
  const {type, format, pattern, minimum: min, maximum: max} = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (name === 'cursor') return cursor;
  if (format === 'email') return fc.emailAddress();
  if (format === 'date-time') {
    const days = name === 'endsAt' ? [2, 3] : [-1, 1, 1, 1, 300_000];
    return fc.constantFrom(...days.map(day => toIso(Date.parse(TEST_TIME) + day * DAY)));
  }
  if (pattern) {
    const real = known.filter(value => new RegExp(pattern).test(value));
    const named = real.length ? fc.constantFrom(...real) : fc.stringMatching(new RegExp(pattern));
    return name === 'clientId' ? fc.uuid() : named;
  }
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer') return fc.integer({min, max});
  if (type === 'number') return fc.double({min, max, noNaN: true});
  if (type === 'array') {
    const size = {minLength: schema.minItems, maxLength: schema.maxItems};
    return fc.array(mostly(acceptable(name, schema.items, known)), size);
  }
  return fc.string({unit: 'grapheme', minLength: schema.minLength, maxLength: schema.maxLength});
}

/** Values for the JSON Schema of an object. */
export function inputFor({properties = {}, required = []}, known) {
  const fields = Object.entries(properties).map(([name, schema]) => [
    name,
    mostly(acceptable(name, schema, known)),
  ]);
  return fc.record(Object.fromEntries(fields), {requiredKeys: required});
}
