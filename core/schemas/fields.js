// The building blocks of every schema. An error's message is a field code, which the app words.
// `meta` holds JSON Schema keywords: the OpenAPI document and the app's wording both read them.
import {array, boolean, number, string} from 'yup';
import {DEFAULT_PAGE_SIZE, LIMITS} from '../limits.js';
import {parseGuaranies} from '../money.js';
import {cleanLine, cleanText, hasVisibleText, isStorable, textLength} from '../text.js';
import {toIso} from '../time.js';

const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;
const ISO_TIME = /^(2\d{3}-\d\d-\d\d)T\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:\d\d)$/;
const DECIMAL = /^-?\d+(?:\.\d+)?(?:e-?\d+)?$/;

// yup's own casts take "25.000" for 25, and throw on a value such as `{"toString": 1}`.
const withoutCasts = schema => Object.assign(schema.clone(), {transforms: []});

/** Reads typed text with `read`, and takes any other value as it is. */
export const reading = (schema, read = typed => typed) =>
  withoutCasts(schema)
    .transform(raw => (typeof raw === 'string' ? read(raw) : raw))
    .typeError('invalid')
    .nonNullable('required');

/** Adds a rule that gives a field code, or nothing for a good value. Absent values skip it. */
export const checked = (schema, problemOf) =>
  schema.test((value, {createError}) => {
    const code = value == null ? null : problemOf(value);
    return !code || createError({message: code});
  });

export const required = schema => schema.defined('required');

export const matching = (pattern, read) =>
  checked(reading(string(), read), value => !pattern.test(value) && 'invalid').meta({
    pattern: pattern.source,
  });

export function text({min, max}, clean = cleanText) {
  return checked(reading(string(), clean), value => {
    if (!value) return min > 0 && 'required';
    if (!isStorable(value)) return 'bad_characters';
    if (!hasVisibleText(value)) return 'blank';
    const length = textLength(value);
    return (length < min && 'too_short') || (length > max && 'too_long');
  }).meta({minLength: min, maxLength: max});
}

export const line = limits => text(limits, cleanLine);

export const choice = values =>
  checked(reading(string()), value => !values.includes(value) && 'invalid').meta({enum: values});

export const flag = () => reading(boolean(), typed => ({true: true, false: false})[typed] ?? typed);

const ranged = (schema, {min, max}) =>
  checked(schema, value => (value < min && 'too_small') || (value > max && 'too_big')).meta({
    minimum: min,
    maximum: max,
  });

const digitsOf = typed => (/^\d+$/.test(typed.trim()) ? Number(typed) : null);

export const wholeNumber = (limits, parse = digitsOf) =>
  ranged(
    reading(number(), typed => (typed.trim() ? (parse(typed) ?? typed) : null)).integer(
      'not_whole',
    ),
    limits,
  )
    .typeError('not_whole')
    .meta({type: 'integer'});

export const sequenceNumber = () => wholeNumber({min: 0, max: Number.MAX_SAFE_INTEGER});

export const guaranies = limits => wholeNumber(limits, parseGuaranies);

const degrees = max =>
  ranged(
    reading(number(), typed => (DECIMAL.test(typed) ? Number(typed) : typed)),
    {min: -max, max},
  );

export const latitude = () => degrees(90);
export const longitude = () => degrees(180);

export const id = () => matching(UUID, typed => typed.toLowerCase());

/** Chosen by a client for something that it creates, so that a retry creates nothing new. */
export const clientId = () => matching(/^[\w-]{1,64}$/);

export const uploadUrl = () => matching(/^\/uploads\/[\w-]{16,64}\.\w{3,4}$/);

function isRealTime(typed) {
  const day = ISO_TIME.exec(typed)?.[1];
  // Date.parse takes 30 February for 2 March.
  return Boolean(day && Date.parse(typed)) && new Date(day).getUTCDate() === Number(day.slice(-2));
}

/** ISO 8601 with a zone, cast to UTC. */
export const timestamp = () =>
  checked(
    reading(string(), typed => (isRealTime(typed) ? toIso(Date.parse(typed)) : typed)),
    value => !isRealTime(value) && 'invalid',
  ).meta({format: 'date-time'});

/** A JSON array, or comma-separated in a query string. */
export const listOf = (item, {min, max}) =>
  checked(
    reading(array(), typed => (typed ? typed.split(',').map(part => part.trim()) : []))
      // One item past the limit is enough to refuse the list, however long it is.
      .transform(list => (Array.isArray(list) ? list.slice(0, max + 1) : list))
      .of(required(item)),
    ({length}) => (length < min && 'too_few') || (length > max && 'too_many'),
  ).meta({minItems: min, maxItems: max});

export const pageFields = {
  cursor: matching(/^[\w-]{1,600}$/),
  limit: wholeNumber(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
};
