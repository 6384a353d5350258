import {CITIES} from '@local-plans/core/cities';
import {VENUES} from '@local-plans/core/venues';
import {mapColors} from '../../../theme';
import {isWithin, project} from '../geometry';

const VENUE_ZOOM = 12;
const LINE_LETTERS = 15;
const PIN_REACH = 22;
const DOT_REACH = 4;
const GAP = 3;

const VENUE_INKS = {
  park: mapColors.parkInk,
  plaza: mapColors.parkInk,
  waterfront: mapColors.waterInk,
  beach: mapColors.waterInk,
};

function wrap(name) {
  const lines = [];
  for (const word of name.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length && longer.length <= LINE_LETTERS) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

/** Sizes are estimated on the wide side, so that placing needs neither the font nor a layout. */
function labelOf({name, lat, lng}, look) {
  const lines = wrap(name.replace(/ \(.*/, ''));
  const letters = Math.max(...lines.map(line => line.length));
  const width = Math.ceil(letters * look.size * (look.isCity ? 0.64 : 0.58));
  const height = Math.ceil(lines.length * look.size * 1.2);
  return {...look, id: `${name} ${lat}`, text: lines.join('\n'), lat, lng, width, height};
}

// Cities come largest first, and venues best known first. The earlier label wins a collision.
const LABELS = [
  ...CITIES.map((city, rank) =>
    labelOf(city, {
      isCity: true,
      isCapital: rank === 0,
      ink: mapColors.cityInk,
      size: (rank === 0 && 17) || (rank < 20 ? 13 : 12),
      from: Math.floor(3 + Math.log2(rank + 1) * 0.8),
    }),
  ),
  ...VENUES.map(venue =>
    labelOf(venue, {ink: VENUE_INKS[venue.kind] ?? mapColors.venueInk, size: 11, from: VENUE_ZOOM}),
  ),
];

const boxAround = ({x, y}, width, height = width) => ({x, y, width, height});

const collide = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Where a label may stand, best first: by its dot, then clear of a pin on that dot, or of several. */
function offsetsFor({width, height, isCity, isCapital}, isUnderPin) {
  const around = reach => {
    const [across, up] = [reach + GAP + width / 2, reach + GAP + height / 2];
    return [
      [0, up],
      [0, -up],
      [across, 0],
      [-across, 0],
    ];
  };
  return [
    ...around(DOT_REACH),
    ...(isUnderPin || isCity ? around(PIN_REACH) : []),
    ...(isCapital ? around(2.5 * PIN_REACH) : []),
  ];
}

/** The labels in `bounds` that touch no pin and no other label, each with its centre's `offset`. */
export function placeLabels({bounds, zoom}, pins) {
  const spots = pins.map(pin => project(pin, zoom));
  const taken = spots.map(spot => boxAround(spot, 2 * PIN_REACH));
  const placed = [];

  for (const label of LABELS) {
    if (zoom < label.from || !isWithin(label, bounds)) continue;
    const {x, y} = project(label, zoom);
    const boxAt = ([across, down]) =>
      boxAround({x: x + across, y: y + down}, label.width + GAP, label.height + GAP);
    const isFree = box => !taken.some(other => collide(box, other));

    // A dot may hide under a pin, but a venue's does not peep from its edge, and none lies in words.
    const dot = boxAround({x, y}, 2 * DOT_REACH);
    const isUnderPin = spots.some(
      spot => Math.hypot(spot.x - x, spot.y - y) < PIN_REACH - DOT_REACH,
    );
    if (!isUnderPin && !label.isCity && !isFree(dot)) continue;
    if (taken.slice(pins.length).some(other => collide(dot, other))) continue;
    const offset = offsetsFor(label, isUnderPin).find(candidate => isFree(boxAt(candidate)));
    if (!offset) continue;
    taken.push(boxAt(offset), dot);
    placed.push({...label, offset});
  }
  return placed;
}
