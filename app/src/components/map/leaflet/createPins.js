import L from 'leaflet';
import Ionicons from 'react-native-vector-icons/Ionicons';
import {categoryLooks, colors, sizes} from '../../../theme';

const GLYPHS = Ionicons.getRawGlyphMap();

/** Everything is set as text or as an attribute, so nothing that a user typed is ever markup. */
function dress(face, {category, count, label, selected}) {
  const {color = colors.primary, icon} = count ? {} : categoryLooks[category];
  face.className = `map-pin${count ? ' counted' : ''}${selected ? ' selected' : ''}`;
  face.style.setProperty('--ground', color);
  face.dataset.mark = count || String.fromCodePoint(GLYPHS[icon]);
  face.setAttribute('aria-label', label ?? '');
  if (face.type) face.setAttribute('aria-expanded', Boolean(selected));
  else face.setAttribute('aria-hidden', !label);
}

const LOOKS = ['category', 'count', 'label', 'selected'];

/** Keeps the map's markers equal to a list of pins. With `onPress` they are buttons. */
export function createPins(map, {onPress, onFocus}) {
  const drawn = new Map();

  function add(pin) {
    const face = document.createElement(onPress ? 'button' : 'div');
    const icon = L.divIcon({html: face, className: '', iconSize: [sizes.touch, sizes.touch]});
    const marker = L.marker(pin, {
      icon,
      keyboard: false,
      autoPanOnFocus: false,
      interactive: Boolean(onPress),
    });
    const entry = {face, marker, pin: {lat: pin.lat, lng: pin.lng}};
    if (onPress) {
      marker.on('click', () => onPress(entry.pin));
      face.addEventListener('focus', () => face.matches(':focus-visible') && onFocus(entry.pin));
    } else {
      face.setAttribute('role', 'img');
    }
    drawn.set(pin.id, entry);
    marker.addTo(map);
    return entry;
  }

  function update(entry, pin) {
    const {face, marker, pin: before} = entry;
    entry.pin = pin;
    if (pin.lat !== before.lat || pin.lng !== before.lng) marker.setLatLng(pin);
    if (Boolean(pin.selected) !== Boolean(before.selected))
      marker.setZIndexOffset(pin.selected ? 1000 : 0);
    if (LOOKS.some(key => pin[key] !== before[key])) dress(face, pin);
  }

  return {
    set(pins) {
      const wanted = new Set(pins.map(pin => pin.id));
      for (const [id, {marker}] of drawn) {
        if (wanted.has(id)) continue;
        marker.remove();
        drawn.delete(id);
      }
      for (const pin of pins) update(drawn.get(pin.id) ?? add(pin), pin);
    },
  };
}
