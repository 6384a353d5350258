import L from 'leaflet';
import outline from '../../../data/outline.json';
import {mapColors} from '../../../theme';
import {project} from '../geometry';

const TILE = 256;
const GRAIN = 32;

/** A line or ring on the world's map at zoom 0, with the box around it. */
function shapeOf(coordinates) {
  const points = coordinates.map(([lng, lat]) => project({lat, lng}, 0));
  return {points, box: L.bounds(points.map(({x, y}) => [x, y]))};
}

const DEPTHS = {LineString: 0, MultiLineString: 1, Polygon: 1, MultiPolygon: 2};

const SHAPES = Object.fromEntries(
  Object.entries(outline).map(([name, {features}]) => [
    name,
    features.flatMap(({geometry}) =>
      [geometry.coordinates].flat(DEPTHS[geometry.type]).map(shapeOf),
    ),
  ]),
);

/** A width that is `far` over the whole country and grows by `rate` with each zoom level. */
const growing = (far, rate, most) => zoom => Math.min(far * rate ** (zoom - 6), most);
const roadWidth = growing(0.6, 1.38, 12);
const riverWidth = growing(1.1, 1.62, 600);

// From the bottom up. `soft` rounds the corners, which are kilometres apart in this data.
const PAINTS = [
  {layer: 'country', fill: mapColors.country},
  {layer: 'urbanAreas', fill: mapColors.urban, soft: true},
  {layer: 'departments', stroke: mapColors.department, width: growing(0.7, 1.12, 1.5)},
  {layer: 'country', stroke: mapColors.border, width: growing(1.4, 1.05, 2)},
  {layer: 'rivers', stroke: mapColors.shore, width: zoom => riverWidth(zoom) * 1.25, soft: true},
  {layer: 'rivers', stroke: mapColors.water, width: riverWidth, soft: true},
  {layer: 'lakes', fill: mapColors.water, soft: true},
  {
    layer: 'roads',
    stroke: mapColors.roadEdge,
    width: zoom => roadWidth(zoom) + 2,
    soft: true,
    from: 9,
  },
  {layer: 'roads', stroke: mapColors.road, width: roadWidth, soft: true, from: 6},
];

function trace(context, points, soft) {
  context.moveTo(points[0].x, points[0].y);
  points.forEach(({x, y}, index) => {
    const next = points[index + 1];
    if (soft && next) context.quadraticCurveTo(x, y, (x + next.x) / 2, (y + next.y) / 2);
    else context.lineTo(x, y);
  });
}

function paint(context, {layer, fill, stroke, width, soft}, {x, y, z}) {
  const scale = 2 ** z;
  const reach = (width?.(z) ?? 0) / 2;
  const corner = L.point(x, y).multiplyBy(TILE);
  const seen = L.bounds(
    corner.subtract([reach, reach]).divideBy(scale),
    corner.add([TILE + reach, TILE + reach]).divideBy(scale),
  );
  const onTile = point => ({x: point.x * scale - corner.x, y: point.y * scale - corner.y});

  context.beginPath();
  for (const {points, box} of SHAPES[layer]) {
    if (box.intersects(seen)) trace(context, points.map(onTile), soft);
  }
  if (fill) {
    context.fillStyle = fill;
    context.fill('evenodd');
  } else {
    Object.assign(context, {
      strokeStyle: stroke,
      lineWidth: 2 * reach,
      lineCap: 'round',
      lineJoin: 'round',
    });
    context.stroke();
  }
}

/** Faint dots, so that a drag shows as movement where the outline has nothing to draw. */
function paintGrain(context) {
  context.fillStyle = mapColors.grain;
  for (let x = GRAIN / 2; x < TILE; x += GRAIN) {
    for (let y = GRAIN / 2; y < TILE; y += GRAIN) context.fillRect(x, y, 1.5, 1.5);
  }
}

/** The bundled outline of Paraguay, drawn as canvas tiles. */
export const OutlineLayer = L.GridLayer.extend({
  createTile(place) {
    const tile = document.createElement('canvas');
    const density = Math.min(Math.ceil(window.devicePixelRatio), 2);
    tile.width = tile.height = TILE * density;

    const context = tile.getContext('2d');
    context.scale(density, density);
    for (const look of PAINTS) if (place.z >= (look.from ?? 0)) paint(context, look, place);
    paintGrain(context);
    return tile;
  },
});
