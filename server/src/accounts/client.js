import {unescape} from 'node:querystring';
import {cleanLine} from '#core/text';
import {languageOf} from '../http/languageOf.js';
import {networkOf} from '../rateLimits.js';

const DEVICE_NAME_LENGTH = 60;

// In order: Edge also says Chrome, Chrome also says Safari, and Android also says Linux.
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR\//,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  Android: /Android|okhttp/,
  iPhone: /iPhone/,
  iPad: /iPad/,
  iOS: /CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

const readAgent = agent =>
  [BROWSERS, SYSTEMS]
    .map(table => Object.keys(table).find(name => table[name].test(agent)))
    .filter(Boolean)
    .join(' · ');

function deviceOf({'x-device': given = '', 'user-agent': agent = ''}) {
  const name = cleanLine(unescape(given).replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' '));
  return [...name].slice(0, DEVICE_NAME_LENGTH).join('') || readAgent(agent);
}

/** Who is asking: the network that counters know them by, their device's name and its language. */
export const clientOf = ({ip, headers}) => ({
  network: networkOf(ip),
  device: deviceOf(headers),
  language: languageOf(headers),
});
