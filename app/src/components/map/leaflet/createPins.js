import Ionicons from 'react-native-vector-icons/Ionicons';
import {categoryLooks} from '../../../theme';
import {createOverlay} from './createOverlay';

const GLYPHS = Ionicons.getRawGlyphMap();
const glyphOf = icon => String.fromCodePoint(GLYPHS[icon]);

/** Sets what has changed, as text or an attribute, so nothing that a user typed is ever markup. */
function dress(face, {category, count, going, label, selected}, before) {
  if (category !== before.category) {
    face.classList.toggle('counted', !category);
    face.style.backgroundColor = categoryLooks[category]?.color ?? '';
  }
  if (category !== before.category || count !== before.count) {
    face.firstChild.data = count ?? glyphOf(categoryLooks[category].icon);
  }
  if (going !== before.going) face.classList.toggle('going', Boolean(going));
  if (label !== before.label) face.setAttribute('aria-label', label);
  if (selected !== before.selected) {
    face.classList.toggle('selected', Boolean(selected));
    face.setAttribute('aria-expanded', Boolean(selected));
  }
}

/** Keeps the map's pins equal to a list. With `onPress` they are buttons. */
export function createPins(map, {onPress, onFocus}) {
  const overlay = createOverlay(map, map.getPane('markerPane'));
  const drawn = new Map();
  map.getContainer().style.setProperty('--tick', `'${glyphOf('checkmark')}'`);

  function create() {
    const face = document.createElement(onPress ? 'button' : 'div');
    face.className = 'map-pin counted';
    face.append('');
    const entry = {face, pin: {}};
    if (onPress) {
      face.setAttribute('aria-expanded', false);
      face.addEventListener('click', event => {
        event.stopPropagation();
        // A drag that began on the pin ends with a click on it.
        if (!event.detail || !map.dragging.moved()) onPress(entry.pin);
      });
      face.addEventListener('focus', () => face.matches(':focus-visible') && onFocus(entry.pin));
    } else {
      face.setAttribute('aria-hidden', true);
    }
    return entry;
  }

  function update(entry, pin) {
    const {face, pin: before} = entry;
    entry.pin = pin;
    dress(face, pin, before);
    if (pin.lat !== before.lat || pin.lng !== before.lng) overlay.put(face, pin);
  }

  return {
    set(pins) {
      const wanted = new Set(pins.map(pin => pin.id));
      // Reusing the element of a pin that has gone costs less than making a new one.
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
