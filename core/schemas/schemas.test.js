import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {dirname} from 'node:path';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import fc from 'fast-check';
import {ObjectSchema} from 'yup';
import {forAll} from '../testing/helpers.js';
import {codeSchema, emailSchema, profileSchema, signInSchema, signUpSchema} from './accounts.js';
import {pageQuery} from './common.js';
import {communityEditSchema, communitySchema, postSchema} from './communities.js';
import {mapQuery, planEditSchema, planSchema} from './plans.js';
import {validate} from './validate.js';

const ID = '0b9f6c1e-5a44-4c0e-9d35-7f2f3f1f8a10';
const UPLOAD = '/uploads/0123456789abcdef.webp';

const PLAN = {
  communityId: ID,
  title: 'Fútbol 5',
  placeName: 'Parque de la Salud',
  lat: -25.27,
  lng: -57.58,
  startsAt: '2027-06-15T21:00:00.000Z',
  endsAt: '2027-06-15T23:00:00.000Z',
};

const GOOD_INPUT = new Map([
  [signUpSchema, {email: 'socia@example.com', password: 'tereré bajo el lapacho'}],
  [signInSchema, {email: 'socia@example.com', password: 'x'}],
  [codeSchema, {attemptId: ID, code: '042517'}],
  [profileSchema, {displayName: 'Ana', interests: ['music'], homeCity: 'Luque'}],
  [communitySchema, {name: 'Fútbol Martes', category: 'sports'}],
  [postSchema, {text: 'Hola'}],
  [planSchema, PLAN],
]);

const withField = (schema, field, typed) =>
  validate(schema, {...GOOD_INPUT.get(schema), [field]: typed});

const READINGS = [
  [signUpSchema, 'email', ' Socia.Uno+x@Example.com ', 'socia.uno+x@example.com'],
  [signUpSchema, 'password', ' contrasen\u0303a larga ', ' contraseña larga '],
  [codeSchema, 'code', '042 517', '042517'],
  [codeSchema, 'attemptId', ID.toUpperCase(), ID],
  [profileSchema, 'displayName', ' Jose\u0301   Núñez ', 'José Núñez'],
  [profileSchema, 'displayName', '🎸'.repeat(40), '🎸'.repeat(40)],
  [profileSchema, 'photoUrl', null, null],
  [postSchema, 'imageUrls', [UPLOAD], [UPLOAD]],
  [planSchema, 'pricePyg', 'Gs. 25.000', 25000],
  [planSchema, 'pricePyg', 10_000_000, 10_000_000],
  [planSchema, 'capacity', ' 12 ', 12],
  [planSchema, 'capacity', '', null],
  [planSchema, 'description', ' Traer\npelota ', 'Traer\npelota'],
  [planSchema, 'startsAt', '2027-06-15T18:00-03:00', PLAN.startsAt],
  [mapQuery, 'category', 'sports, music', ['sports', 'music']],
  [mapQuery, 'bbox', '170,-20,-170,-10.5', [170, -20, -170, -10.5]],
  [pageQuery, 'limit', undefined, 30],
];

const REFUSALS = [
  [signUpSchema, 'email', 'not_an_email', ['socia', 'a@b', 'a b@c.com', 'a@b.com\nBcc: c@d.com']],
  [signUpSchema, 'password', 'too_short', ['123456789', '🎸'.repeat(9)]],
  [signUpSchema, 'password', 'too_long', ['x'.repeat(129)]],
  [signInSchema, 'password', 'required', ['', null, undefined]],
  [codeSchema, 'code', 'invalid', ['04251', '0425170', 'abcdef', 42517]],
  [profileSchema, 'displayName', 'required', ['', '   ']],
  [profileSchema, 'displayName', 'blank', ['\u200b\u3164']],
  [profileSchema, 'displayName', 'bad_characters', ['A\0na', 'Ana\ud83c']],
  [profileSchema, 'displayName', 'too_long', ['a'.repeat(41)]],
  [profileSchema, 'displayName', 'invalid', [42, true, ['Ana'], {}, {toString: 1}]],
  [profileSchema, 'interests', 'too_few', [[]]],
  [profileSchema, 'interests', 'invalid', [['knitting'], [{toString: 1}], {}]],
  [profileSchema, 'photoUrl', 'invalid', [`https://example.com${UPLOAD}`, '/uploads/../secret']],
  [communitySchema, 'name', 'too_short', ['ab', ' a ']],
  [postSchema, 'imageUrls', 'too_many', [Array(5).fill(UPLOAD), Array(100_000).fill(UPLOAD)]],
  [planSchema, 'pricePyg', 'not_whole', ['25,5', 25.5, 'gratis', [5]]],
  [planSchema, 'pricePyg', 'too_big', ['10.000.001']],
  [planSchema, 'capacity', 'too_small', [1, '0', -4]],
  [planSchema, 'capacity', 'too_big', [501]],
  [planSchema, 'lat', 'too_big', [90.1]],
  [planSchema, 'lat', 'invalid', ['', '25,3', NaN, {toString: 1}]],
  [planSchema, 'endsAt', 'invalid', ['2027-02-30T10:00Z', '2027-06-15T10:00', '2027-06-15', 1e12]],
  [mapQuery, 'bbox', 'invalid', ['-58,-25,-57,-26', '-58,-95,-57,-25', 'a,b,c,d']],
  [pageQuery, 'limit', 'too_big', ['101']],
];

for (const [schema, field, typed, value] of READINGS) {
  test(`${field} reads ${JSON.stringify(typed)}`, () => {
    assert.deepEqual(withField(schema, field, typed).value[field], value);
  });
}

for (const [schema, field, code, inputs] of REFUSALS) {
  test(`a bad ${field} is ${code}`, () => {
    for (const typed of inputs) {
      assert.deepEqual(withField(schema, field, typed), {fields: {[field]: code}});
    }
  });
}

test('every bad field is named at once, also when there is no body', () => {
  for (const body of [{}, null, undefined, 'text', []]) {
    assert.deepEqual(validate(signUpSchema, body), {
      fields: {email: 'required', password: 'required'},
    });
  }
});

test('fields that a schema does not name are dropped', () => {
  const body = JSON.parse('{"constructor": 1, "__proto__": {"status": 1}, "goingCount": 9}');
  assert.deepEqual(validate(planSchema, {...body, ...PLAN}), {value: PLAN});
});

test('an edit holds only what was sent, and cannot blank a required field or move the plan', () => {
  assert.deepEqual(validate(planEditSchema, {capacity: null, communityId: ID}), {
    value: {capacity: null},
  });
  assert.deepEqual(validate(planEditSchema, {title: ''}), {fields: {title: 'required'}});
  assert.deepEqual(validate(communityEditSchema, {name: null}), {fields: {name: 'required'}});
});

const modules = await Promise.all(
  readdirSync(dirname(fileURLToPath(import.meta.url)))
    .filter(file => !file.endsWith('.test.js'))
    .map(file => import(`./${file}`)),
);
const everySchema = modules
  .flatMap(Object.entries)
  .filter(([, exported]) => exported instanceof ObjectSchema);

const anyValue = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary'}),
  fc.constantFrom({toString: 1, valueOf: 1}, [{toString: 1}], [null], ' ', '1e999', '1,2,3,4'),
  fc.constantFrom(...READINGS.map(([, , typed]) => typed), ...Object.values(PLAN)),
);

for (const [name, schema] of everySchema) {
  test(`${name} answers any JSON with field codes, or with a value that it accepts again`, () => {
    const fields = Object.keys(schema.fields);
    forAll(fc.constantFrom(...fields), anyValue, (field, typed) => {
      const result = withField(schema, field, typed);
      if (result.value) assert.deepEqual(validate(schema, result.value), result);
      for (const [bad, code] of Object.entries(result.fields ?? {})) {
        assert.ok(fields.includes(bad));
        assert.match(code, /^[a-z_]+$/);
      }
    });
  });
}

test('an address and a code lose what a copy adds around them', () => {
  const copies = [
    'socia@example.com\u200b',
    'Socia <socia@example.com>',
    'mailto:Socia@example.com',
    '"socia@example.com".',
  ];
  for (const email of copies) {
    assert.deepEqual(validate(emailSchema, {email}).value, {email: 'socia@example.com'}, email);
  }
  assert.ok(validate(emailSchema, {email: 'A <a@example.com>, B <b@example.com>'}).fields);
  assert.equal(validate(codeSchema.pick(['code']), {code: '\u200e042 517.'}).value.code, '042517');
});
