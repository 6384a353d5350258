import {object, string} from 'yup';
import {CATEGORIES, LANGUAGES} from '../choices.js';
import {CODE_DIGITS, LIMITS} from '../limits.js';
import {cleanCopied, isStorable, textLength} from '../text.js';
import {
  checked,
  choice,
  flag,
  id,
  latitude,
  line,
  listOf,
  longitude,
  matching,
  reading,
  required,
  text,
  uploadUrl,
} from './fields.js';

const ADDRESS =
  /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;

/** An address is often copied as `Name <address>`, as a `mailto:` link, or out of a sentence. */
export function cleanEmail(typed) {
  const text = cleanCopied(typed).toLowerCase();
  if (text.length > 2 * LIMITS.email.max) return text;
  const bare = /^[^<>]*<([^<>]+)>[\s.,;]*$/.exec(text)?.[1] ?? text;
  return bare.replace(/^[\s"(«“]*(?:mailto:)?|[\s".,;)»”]+$/g, '');
}

/** A pasted code often comes as `042 517` or `042-517`. */
const cleanCode = typed => cleanCopied(typed).replace(/[\s\p{P}]/gu, '');

const email = checked(
  text(LIMITS.email, cleanEmail),
  value => value && (value.length > LIMITS.email.max || !ADDRESS.test(value)) && 'not_an_email',
).meta({format: 'email'});

// Never trimmed. `passwordPolicy.js` judges whether a new one is too easy to guess.
const passwordOf = ({min, max}) =>
  checked(
    reading(string(), typed => typed.normalize('NFC')),
    value =>
      (!value && 'required') ||
      (!isStorable(value) && 'bad_characters') ||
      (textLength(value) < min && 'too_short') ||
      (textLength(value) > max && 'too_long'),
  ).meta({minLength: min, maxLength: max});

const newPassword = passwordOf(LIMITS.password);
const knownPassword = passwordOf({...LIMITS.password, min: 1});
const code = matching(new RegExp(`^\\d{${CODE_DIGITS}}$`), cleanCode);
const language = choice(LANGUAGES);

export const emailSchema = object({email: required(email)});
const newPasswordSchema = object({password: required(newPassword)});

/** `continues` is the id of the client's last attempt, which is kept if it still fits. */
export const signUpSchema = emailSchema
  .concat(newPasswordSchema)
  .shape({language, continues: id()});
export const signInSchema = emailSchema.shape({password: required(knownPassword)});

/** Holds `email` for a new attempt, or `attemptId` to send its code again. */
export const codeRequestSchema = object({
  email,
  purpose: choice(['signin', 'reset', 'proof']).default('signin'),
  attemptId: id(),
  continues: id(),
  language,
});

export const attemptSchema = object({attemptId: required(id())});

export const codeSchema = attemptSchema.shape({code: required(code)});
export const passwordResetSchema = codeSchema.concat(newPasswordSchema);
export const refreshSchema = object({refreshToken: text({min: 0, max: 200}).nullable()});

/** Holds `password`, or `attemptId` and `code`. */
export const proofSchema = object({password: knownPassword, attemptId: id(), code});
export const passwordChangeSchema = proofSchema.shape({newPassword: required(newPassword)});

export const emailChangeSchema = proofSchema.concat(emailSchema);

export const languageSchema = object({language: required(language)});

export const profileSchema = object({
  displayName: required(line(LIMITS.displayName)),
  interests: required(listOf(choice(CATEGORIES), {min: 1, max: CATEGORIES.length})),
  homeCity: required(line(LIMITS.homeCity)),
  homeLat: latitude().nullable(),
  homeLng: longitude().nullable(),
  photoUrl: uploadUrl().nullable(),
  language,
  acceptsTerms: flag(),
});

export const accountChangeSchema = profileSchema.partial().shape({planEmails: flag()});
