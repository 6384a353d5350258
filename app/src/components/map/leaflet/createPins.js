import Ionicons from 'react-native-vector-icons/Ionicons';
import {categoryLooks, colors} from '../../../theme';
import {createOverlay} from './createOverlay';

const GLYPHS = Ionicons.getRawGlyphMap();
const LOOKS = ['category', 'count', 'label', 'selected'];

/** Everything is set as text or as an attribute, so nothing that a user typed is ever markup. */
function dress(face, {category, count, label, selected}) {
  const {color = colors.primary, icon} = count ? {} : categoryLooks[category];
  face.classList.toggle('counted', Boolean(count));
  face.classList.toggle('selected', Boolean(selected));
  face.style.backgroundColor = color;
  face.firstChild.data = count || String.fromCodePoint(GLYPHS[icon]);
  face.setAttribute('aria-label', label ?? '');
  if (face.type) face.setAttribute('aria-expanded', Boolean(selected));
  else face.setAttribute('aria-hidden', !label);
}

/** Keeps the map's pins equal to a list. With `onPress` they are buttons. */
export function createPins(map, {onPress, onFocus}) {
  const overlay = createOverlay(map, map.getPane('markerPane'));
  const drawn = new Map();

  function create() {
    const face = document.createElement(onPress ? 'button' : 'div');
    face.className = 'map-pin';
    face.append('');
    const entry = {face, pin: {}};
    if (onPress) {
      face.addEventListener('click', event => {
        event.stopPropagation();
        // A drag that began on the pin ends with a click on it.
        if (!event.detail || !map.dragging.moved()) onPress(entry.pin);
      });
      face.addEventListener('focus', () => face.matches(':focus-visible') && onFocus(entry.pin));
    } else {
      face.setAttribute('role', 'img');
    }
    return entry;
  }

  function update(entry, pin) {
    const {face, pin: before} = entry;
    entry.pin = pin;
    if (LOOKS.some(key => pin[key] !== before[key])) dress(face, pin);
    if (pin.lat !== before.lat || pin.lng !== before.lng) overlay.put(face, pin);
  }

  return {
    set(pins) {
      const wanted = new Set(pins.map(pin => pin.id));
      // Redressing a pin that has gone costs less than making a new one.
      const spare = [];
      for (const [id, entry] of drawn) {
        if (wanted.has(id)) continue;
        drawn.delete(id);
        if (entry.face === document.activeElement) overlay.remove(entry.face);
        else spare.push(entry);
      }
      for (const pin of pins) {
        if (!drawn.has(pin.id)) drawn.set(pin.id, spare.pop() ?? create());
        update(drawn.get(pin.id), pin);
      }
      spare.forEach(({face}) => overlay.remove(face));
    },
  };
}
