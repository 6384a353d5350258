// Writes app/src/data/outline.json, one GeoJSON FeatureCollection per layer, from Natural Earth 10m.
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import mapshaper from 'mapshaper';

const OUTPUT = new URL('../../app/src/data/outline.json', import.meta.url);
const MAX_GZIPPED_BYTES = 200_000;

// Paraguay and two degrees around it: west, south, east, north.
const BOUNDS = '-64.7,-29.6,-52.2,-17.3';

const LAYERS = {
  country: {file: 'cultural/ne_10m_admin_0_countries', where: 'ADM0_A3 == "PRY"'},
  departments: {file: 'cultural/ne_10m_admin_1_states_provinces_lakes', where: 'adm0_a3 == "PRY"'},
  urbanAreas: {file: 'cultural/ne_10m_urban_areas'},
  lakes: {file: 'physical/ne_10m_lakes'},
  rivers: {file: 'physical/ne_10m_rivers_lake_centerlines'},
  roads: {file: 'cultural/ne_10m_roads'},
};

async function cutLayer(folder, {file, where = 'true'}) {
  const {'layer.json': geoJson} = await mapshaper.applyCommands([
    ...['-i', join(folder, `${file}.shp`)],
    ...['-filter', where],
    ...['-clip', `bbox=${BOUNDS}`],
    ...['-each', 'this.properties = {}'],
    ...['-o', 'layer.json', 'geojson-type=FeatureCollection', 'precision=0.0001'],
  ]);
  return JSON.parse(geoJson);
}

const [folder] = process.argv.slice(2);
if (!folder) throw new Error("Name the folder that holds Natural Earth's cultural/ and physical/.");

const outline = {};
for (const [name, layer] of Object.entries(LAYERS)) outline[name] = await cutLayer(folder, layer);

const text = `${JSON.stringify(outline)}\n`;
const gzipped = gzipSync(text).length;
if (gzipped > MAX_GZIPPED_BYTES) throw new Error(`The outline is too large: ${gzipped} bytes.`);

writeFileSync(OUTPUT, text);
console.log(`Wrote ${text.length} bytes, ${gzipped} gzipped.`);
