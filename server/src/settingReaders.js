// Each reader gives a setting's value, or nothing if the text is not one.
import {isIP} from 'node:net';
import addressParser from 'nodemailer/lib/addressparser';
import {emailSchema} from '#core/schemas/accounts';
import {validate} from '#core/schemas/validate';

const HOST_NAME = /^(?:[a-z\d_-]+\.)*[a-z\d_-]+$/i;
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

export const matching = pattern => text => (pattern.test(text) ? text : undefined);

export const listOf = readItem => text => {
  const items = (text.match(/[^\s,;]+/g) ?? []).map(readItem);
  return items.includes(undefined) ? undefined : items;
};

export const host = text => (isIP(text) || HOST_NAME.test(text) ? text : undefined);

export const port = text =>
  /^\d+$/.test(text) && text >= 1 && text <= 65535 ? Number(text) : undefined;

export const onOrOff = text =>
  new Map([
    ['on', true],
    ['off', false],
  ]).get(text.toLowerCase());

export const email = text => validate(emailSchema, {email: text}).value?.email;

export function sender(text) {
  const [first, ...others] = addressParser(text);
  return /^[^\s@]+@[^\s@]+$/.test(first?.address) && !others.length ? text : undefined;
}

function urlWith(protocols, text) {
  const url = URL.parse(text);
  return protocols.includes(url?.protocol) ? url : undefined;
}

export function origin(text) {
  const url = urlWith(['http:', 'https:'], text);
  return url?.href === `${url?.origin}/` ? url.origin : undefined;
}

// A `#`, `/` or `?` in a password ends the host early, and leaves the `@` behind it.
function serverUrl(protocols, text) {
  const url = urlWith(protocols, text);
  return url && !url.hash && (url.username || !text.includes('@')) ? url : undefined;
}

export const postgresUrl = text => serverUrl(['postgres:', 'postgresql:'], text) && text;

export const smtpUrl = text => (serverUrl(['smtp:', 'smtps:'], text)?.host ? text : undefined);

export function tilesUrl(text) {
  const url = urlWith(['http:', 'https:'], text);
  const isTemplate = /\{z\}/.test(text) && /\{x\}/.test(text) && /\{-?y\}/.test(text);
  // The host goes into the content security policy, which knows only a leading wildcard.
  return url && isTemplate && HOST_NAME.test(url.hostname.replace(/^\{s\}\./, ''))
    ? text
    : undefined;
}

function addressRange(text) {
  const [, address, bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const fits = bits >= 1 && bits <= {4: 32, 6: 128}[isIP(address)];
  return fits || NAMED_RANGES.includes(text) ? text : undefined;
}

export const proxies = text => (onOrOff(text) === false ? [] : listOf(addressRange)(text));
