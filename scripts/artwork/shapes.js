// The artwork, as SVG. Sizes are in points.
import {readFileSync} from 'node:fs';
import opentype from 'opentype.js';
import {categoryLooks, colors} from '../../app/src/theme.js';
import {fromRoot} from '../lib/paths.js';

const {primary: NAVY, accent: YELLOW, white: WHITE} = colors;

const ICONS = fromRoot('node_modules/react-native-vector-icons');
export const ICON_FONT = `${ICONS}/Fonts/Ionicons.ttf`;
export const ICON_CODES = JSON.parse(readFileSync(`${ICONS}/glyphmaps/Ionicons.json`));
const iconFont = opentype.loadSync(ICON_FONT);

const svg = (width, height, body) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
  `viewBox="0 0 ${width} ${height}">${body}</svg>\n`;

/** The outline of an Ionicons glyph, centred on the origin. */
function iconPath(name, size) {
  const glyph = iconFont.charToGlyph(String.fromCodePoint(ICON_CODES[name]));
  const {x1, y1, x2, y2} = glyph.getPath(0, 0, size).getBoundingBox();
  return glyph.getPath(-(x1 + x2) / 2, -(y1 + y2) / 2, size).toPathData(2);
}

// A map pin with a ring cut out of its head, in a box of 24 by 32.
const PIN =
  'M12 0a12 12 0 0 1 12 12c0 7.2-7.3 15.5-10.7 19.4a1.7 1.7 0 0 1-2.6 0C7.3 27.5 0 19.2 0 12A12 12 0 0 1 12 0Z' +
  'M12 6.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 0 0 0-11Z' +
  'M12 9.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5Z';

const pinShape = `<path d="${PIN}" fill="${YELLOW}" fill-rule="evenodd"/>`;

const centredPin = (side, height) =>
  `<g transform="translate(${side / 2} ${side / 2}) scale(${height / 32}) translate(-12 -16)">` +
  `${pinShape}</g>`;

export const logo = () => svg(24, 32, pinShape);

export const launchLogo = () => svg(96, 96, centredPin(96, 96));

/** iOS rounds the corners itself, so the radius is for browsers. */
export const appIcon = (radius = 0) =>
  svg(64, 64, `<rect width="64" height="64" rx="${radius}" fill="${NAVY}"/>${centredPin(64, 42)}`);

/** The pin alone as an Android vector drawable, centred in a square. */
const androidPin = ({side, height, color}) => `<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${side}dp" android:height="${side}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
  <group android:scaleX="${height / 32}" android:scaleY="${height / 32}"
      android:translateX="${(side - height * 0.75) / 2}" android:translateY="${(side - height) / 2}">
    <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${PIN}"/>
  </group>
</vector>
`;

export const adaptiveIconFront = () => androidPin({side: 108, height: 48, color: YELLOW});

export const notificationIcon = () => androidPin({side: 24, height: 20, color: WHITE});

export function marker({icon, color}, side) {
  const radius = side / 2 - 4;
  return svg(
    side,
    side,
    `<filter id="blur"><feGaussianBlur stdDeviation="1.2"/></filter>
    <g transform="translate(${side / 2} ${side / 2})">
      <circle cy="1" r="${radius}" fill="${NAVY}" opacity="0.45" filter="url(#blur)"/>
      <circle r="${radius}" fill="${WHITE}"/>
      <circle r="${radius * 0.86}" fill="${color}"/>
      <path d="${iconPath(icon, radius * 1.05)}" fill="${WHITE}"/>
    </g>`,
  );
}

const DOODLES = [
  ...Object.values(categoryLooks).map(({icon}) => icon),
  ...['location', 'map', 'chatbubble', 'calendar', 'bicycle', 'cafe'],
];
const DOODLE_CELL = 56;
const DOODLES_A_SIDE = 6;
const DOODLE_TILE = DOODLE_CELL * DOODLES_A_SIDE;

/** One doodle of a brick-laid grid, nudged and tilted by amounts that look random but are not. */
function doodle(row, column) {
  const index = row * DOODLES_A_SIDE + column;
  const wobble = (step, reach) => ((index * step) % (2 * reach + 1)) - reach;
  const x = (column + (row % 2 ? 0.5 : 0)) * DOODLE_CELL + wobble(7, 5);
  const y = (row + 0.5) * DOODLE_CELL + wobble(5, 6);
  const name = DOODLES[(row * 4 + column * 3) % DOODLES.length];
  return `<use href="#${name}" transform="translate(${x} ${y}) rotate(${wobble(19, 24)})"/>`;
}

function doodleTile() {
  const range = [...Array(DOODLES_A_SIDE).keys()];
  const shapes = DOODLES.map(name => `<path id="${name}" d="${iconPath(`${name}-outline`, 26)}"/>`);
  const grid = range.flatMap(row => range.map(column => doodle(row, column)));
  // The second copy brings back, at the right edge, what the left edge cuts off.
  return (
    `<defs>${shapes.join('')}</defs><g fill="${WHITE}" opacity="0.09">` +
    `<g id="grid">${grid.join('')}</g><use href="#grid" x="${DOODLE_TILE}"/></g>`
  );
}

export const doodles = () => svg(DOODLE_TILE, DOODLE_TILE, doodleTile());

/** The picture beside a shared link. Some chat apps crop it to its middle square. */
export function linkPreview(fontFile) {
  const [width, height] = [1200, 630];
  const name = opentype.loadSync(fontFile).getPath('Local Plans', 0, 0, 88);
  const {x1, x2} = name.getBoundingBox();
  return svg(
    width,
    height,
    `<pattern id="doodles" width="${DOODLE_TILE}" height="${DOODLE_TILE}"
      patternUnits="userSpaceOnUse" patternTransform="scale(2)">${doodleTile()}</pattern>
    <rect width="100%" height="100%" fill="${NAVY}"/>
    <rect width="100%" height="100%" fill="url(#doodles)"/>
    <g transform="translate(${(width - height) / 2} -65)">${centredPin(height, 240)}</g>
    <path transform="translate(${(width - x1 - x2) / 2} 490)" d="${name.toPathData(2)}" fill="${WHITE}"/>`,
  );
}
