// Reads a location that was pasted from a chat or a map app. A link is parsed, and never opened.
import {unescape} from 'node:querystring';
import {Refusal} from '#core/refusals';
import {findCoordinates} from './findCoordinates.js';

const LINK = /\b(?:https?:\/\/|geo:(?=[-\d])|[\w.-]{1,60}\.(?:com|org|gl|py)\/)\S+/gi;

// The parameters of Google, Apple, Waze and Bing, with a route's destination first.
const PIN_PARAMS = ['destination', 'daddr', 'to', 'coordinate', 'query', 'q', 'll', 'latlng'];
const VIEW_PARAMS = ['center', 'sll', 'viewpoint', 'cp'];

const DEGREES = String.raw`-?\d+(?:\.\d+)?`;
const pattern = source => new RegExp(source.replace(/<lat>|<lng>/g, `(?$&${DEGREES})`), 'g');

const PLAIN_PAIR = pattern('^(?:loc:|ll\\.|@)? ?<lat>[,~] ?<lng>');
const GOOGLE_PIN = pattern('!3d<lat>!4d<lng>');
const GOOGLE_ROUTE_STOP = pattern('!2m2!1d<lng>!2d<lat>');
const GOOGLE_VIEW = pattern('/@<lat>,<lng>');
const OSM_VIEW = pattern('map=[\\d.]+/<lat>/<lng>');

/** The last match counts: earlier ones are a route's start, or a place that was looked at before. */
function lastPoint(text, regex) {
  const found = [...text.matchAll(regex)].at(-1)?.groups;
  const [lat, lng] = [Number(found?.lat), Number(found?.lng)];
  // `geo:0,0?q=…` is how a link says that it has no point.
  return (lat || lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : undefined;
}

const pointIn = text => findCoordinates(text) ?? lastPoint(text, PLAIN_PAIR);

/** The point that a link marks, as `pin`, and the middle of the map that it shows, as `view`. */
function readLink(link) {
  const url = URL.parse(/^(https?|geo):/i.test(link) ? link : `https://${link}`);
  if (!url) return {};
  const param = name => url.searchParams.get(name) ?? '';
  const inParams = names => names.map(param).map(pointIn).find(Boolean);
  const path = unescape(url.pathname).replaceAll('+', ' ');
  const lastSegment = path
    .split(/\/@|\/data=|\/$/)[0]
    .split('/')
    .at(-1);

  return {
    pin:
      lastPoint(path, GOOGLE_PIN) ??
      pointIn(`${param('mlat')},${param('mlon')}`) ??
      inParams(PIN_PARAMS) ??
      pointIn(lastSegment) ??
      lastPoint(path, GOOGLE_ROUTE_STOP),
    view: lastPoint(path, GOOGLE_VIEW) ?? lastPoint(url.hash, OSM_VIEW) ?? inParams(VIEW_PARAMS),
  };
}

/**
 * The `{lat, lng}` in pasted text, or null for an ordinary search. The middle of a map with nothing
 * marked on it is `approximate`. A link that holds no point, such as a shortened one, is refused.
 */
export function readPastedPoint(text) {
  const links = (text.match(LINK) ?? []).map(readLink);
  const point = links.find(link => link.pin)?.pin ?? findCoordinates(text.replace(LINK, ' '));
  if (point) return point;

  const view = links.find(link => link.view)?.view;
  if (view) return {...view, approximate: true};
  if (links.length) throw new Refusal('link_without_point');
  return null;
}
