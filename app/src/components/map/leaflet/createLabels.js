import {createOverlay} from './createOverlay';
import {placeLabels} from './placeLabels';

// Pins are what the user waits for, so names make way for them in a later frame.
const AFTER_PINS = 120;

function faceOf({text, size, ink, isCity, offset: [across, down]}) {
  const face = document.createElement('div');
  face.className = `map-name${isCity ? ' city' : ''}`;
  face.dataset.name = text;
  face.style.color = ink;
  face.style.fontSize = `${size}px`;
  face.style.setProperty('--across', `${across}px`);
  face.style.setProperty('--down', `${down}px`);
  return face;
}

/** The names of cities and venues on the outline, placed again whenever the map or its pins change. */
export function createLabels(map) {
  const pane = map.createPane('names');
  pane.setAttribute('aria-hidden', true);
  const overlay = createOverlay(map, pane);
  let drawn = new Map();
  let isShown = false;
  let pins = [];
  let timer;

  function draw() {
    const box = map.getBounds().pad(0.25);
    const bounds = [box.getWest(), box.getSouth(), box.getEast(), box.getNorth()];
    const labels = isShown ? placeLabels({bounds, zoom: map.getZoom()}, pins) : [];

    const before = drawn;
    drawn = new Map();
    for (const label of labels) {
      const key = `${label.id} ${label.offset}`;
      drawn.set(key, before.get(key) ?? faceOf(label));
      if (!before.has(key)) overlay.put(drawn.get(key), label);
    }
    before.forEach((face, key) => drawn.has(key) || overlay.remove(face));
  }

  const stop = () => clearTimeout(timer);
  function redraw() {
    stop();
    timer = setTimeout(draw, AFTER_PINS);
  }
  map.on('moveend', redraw);

  return {
    stop,
    show(wanted) {
      isShown = wanted;
      redraw();
    },
    avoid(list) {
      pins = list;
      redraw();
    },
  };
}
