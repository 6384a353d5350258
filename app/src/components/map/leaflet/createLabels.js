import L from 'leaflet';
import {placeLabels} from './placeLabels';

const PANE = 'names';

function markerFor({text, lat, lng, size, ink, isCity, offset: [across, down]}) {
  const face = document.createElement('div');
  face.className = `map-name${isCity ? ' city' : ''}`;
  face.dataset.name = text;
  face.style.color = ink;
  face.style.fontSize = `${size}px`;
  face.style.setProperty('--across', `${across}px`);
  face.style.setProperty('--down', `${down}px`);
  const icon = L.divIcon({html: face, className: '', iconSize: [0, 0]});
  return L.marker([lat, lng], {icon, pane: PANE, interactive: false, keyboard: false});
}

/** The names of cities and venues on the outline, placed again whenever the map or its pins change. */
export function createLabels(map) {
  map.createPane(PANE).setAttribute('aria-hidden', true);
  let drawn = new Map();
  let isShown = false;
  let pins = [];
  let frame;

  function draw() {
    const box = map.getBounds().pad(0.5);
    const bounds = [box.getWest(), box.getSouth(), box.getEast(), box.getNorth()];
    const labels = isShown ? placeLabels({bounds, zoom: map.getZoom()}, pins) : [];

    const before = drawn;
    drawn = new Map();
    for (const label of labels) {
      const key = `${label.id} ${label.offset}`;
      drawn.set(key, before.get(key) ?? markerFor(label).addTo(map));
    }
    before.forEach((marker, key) => drawn.has(key) || marker.remove());
  }

  const stop = () => cancelAnimationFrame(frame);
  function redraw() {
    stop();
    frame = requestAnimationFrame(draw);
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
