import {CITIES} from '@local-plans/core/cities';
import {metresBetween} from '@local-plans/core/places';
import {VENUES} from '@local-plans/core/venues';
import L from 'leaflet';

const PLACES = [...VENUES, ...CITIES];
const NEAREST = 3;

/** Rounded to 100 m at best, since the bundled points are no better than that. */
function wordDistance(metres, language) {
  if (metres < 950) return `${Math.max(Math.round(metres / 100), 1) * 100} m`;
  return `${(metres / 1000).toLocaleString(language, {maximumSignificantDigits: 2})} km`;
}

/**
 * What to steer by on a map that may have no streets: a scale, and an arrow with a distance to each
 * of the nearest places that are out of view.
 */
export function createGuide(map, language) {
  const list = L.DomUtil.create('ul', 'map-guide', map.getContainer());
  L.control.scale({imperial: false}).addTo(map);

  function addRow({place, metres}) {
    const {x, y} = map.project(place).subtract(map.project(map.getCenter()));
    const row = L.DomUtil.create('li', '', list);
    row.style.setProperty('--bearing', `${Math.atan2(x, -y)}rad`);
    L.DomUtil.create('span', '', row).textContent = place.name;
    row.append(wordDistance(metres, language));
  }

  map.on('moveend', () => {
    list.replaceChildren();
    PLACES.map(place => ({place, metres: metresBetween(map.getCenter(), place)}))
      .sort((a, b) => a.metres - b.metres)
      .slice(0, NEAREST)
      .filter(({place}) => !map.getBounds().contains([place.lat, place.lng]))
      .forEach(addRow);
  });
}
