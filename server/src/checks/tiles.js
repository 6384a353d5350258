import {ask} from './ask.js';
import {fail, pass, skip} from './verdicts.js';

// A tile in Asunción, by each name that Leaflet fills in.
const TILE = {z: 12, x: 1392, y: 2345, '-y': 1750, s: 'a', r: ''};

export async function checkTiles({mapTilesUrl, publicUrl}) {
  if (!mapTilesUrl) return skip("Not set, so the browser's map is an outline with no streets.");
  const url = new URL(mapTilesUrl.replace(/\{([\w-]+)\}/g, (slot, name) => TILE[name] ?? slot));
  if (publicUrl.startsWith('https:') && url.protocol === 'http:') {
    return fail('Browsers load no http tile on an https page. Serve the tiles by https.');
  }
  const {ok, type, outcome} = await ask(url, {redirect: 'follow', referrer: publicUrl});
  return ok && type.startsWith('image/')
    ? pass('A tile of Asunción is served.')
    : fail(`No picture came for a tile of Asunción (${outcome}). Check it and the tile server.`);
}
