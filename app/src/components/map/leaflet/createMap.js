import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {colors, fonts, mapColors, shadows} from '../../../theme';
import {MAX_ZOOM, MIN_ZOOM, wrapLongitude} from '../geometry';
import {createGuide} from './createGuide';
import {createLabels} from './createLabels';
import {createPins} from './createPins';
import './map.css';
import {OutlineLayer} from './OutlineLayer';

const TOKENS = {
  '--ink': colors.primary,
  '--white': colors.white,
  '--accent': colors.accent,
  '--here': colors.info,
  '--halo': mapColors.halo,
  '--shadow': shadows.floating,
  '--bold': fonts.bold,
  '--medium': fonts.medium,
};

const GESTURES = ['wheel', 'dblclick', 'keydown', 'touchmove'];

// The room around a pin that the keyboard has reached. On the right it clears the map's buttons.
const FOCUS_ROOM = 32;
const FOCUS_ROOM_RIGHT = 88;

const pointOf = ({lat, lng}) => ({lat, lng: wrapLongitude(lng)});

/** A Leaflet map in `element`, driven by the functions that this gives. */
export function createMap(element, {center, zoom, inset, still, guided, language}, handlers) {
  const {pinPressed, pressed, glided, settled} = handlers;
  element.classList.add('map');
  Object.entries(TOKENS).forEach(([name, value]) => element.style.setProperty(name, value));

  const map = L.map(element, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomControl: false,
    attributionControl: false,
    worldCopyJump: true,
    trackResize: false,
    fadeAnimation: false,
    keyboard: !still,
  });
  const pins = createPins(map, {onPress: still ? null : pinPressed, onFocus: bringIntoView});
  const labels = createLabels(map);
  if (guided) createGuide(map, language);
  const here = L.marker([0, 0], {
    icon: L.divIcon({className: 'map-here', iconSize: [18, 18]}),
    interactive: false,
    keyboard: false,
    zIndexOffset: -1000,
  });
  let ground;
  let byUser = false;
  let destination = null;
  let isZooming = false;

  const insetShift = () => [0, (inset.top - inset.bottom) / 2];

  function moveTo(point, level, animate = !still) {
    const target = Math.min(Math.max(Math.round(level), MIN_ZOOM), MAX_ZOOM);
    byUser = false;
    // Leaflet ignores a move that comes while it is zooming.
    if (isZooming) {
      map.once('moveend', () => moveTo(point, level));
      return;
    }
    const middle = map.unproject(map.project(point, target).subtract(insetShift()), target);
    // Stopping the last move reports its end, which must not be taken for this one's.
    if (destination) map.stop();
    destination = [point, level];
    map.setView(middle, target, {animate});
  }

  function bringIntoView(point) {
    const margins = {
      paddingTopLeft: [FOCUS_ROOM, inset.top + FOCUS_ROOM],
      paddingBottomRight: [FOCUS_ROOM_RIGHT, inset.bottom + FOCUS_ROOM],
    };
    map.panInside(point, margins);
  }

  const centerInView = () =>
    pointOf(map.containerPointToLatLng(map.getSize().divideBy(2).add(insetShift())));

  function report() {
    const size = map.getSize();
    if (!size.x) return;
    const at = spot => map.containerPointToLatLng(spot);
    const [topLeft, bottomRight] = [at([0, inset.top]), at([size.x, size.y - inset.bottom])];
    settled({
      center: centerInView(),
      zoom: map.getZoom(),
      bounds: [topLeft.lng, bottomRight.lat, bottomRight.lng, topLeft.lat],
      byUser,
    });
    byUser = false;
  }

  function touched() {
    byUser = true;
  }

  /** A hidden tab has no size. Leaflet is not told, so it keeps its view until the tab shows again. */
  function resize() {
    if (!element.clientWidth) return;
    const unreached = destination;
    map.invalidateSize();
    // A move under way was aimed by the old size.
    if (unreached) moveTo(...unreached, false);
  }

  GESTURES.forEach(name => element.addEventListener(name, touched, {capture: true, passive: true}));
  map.on({
    dragstart: touched,
    zoomanim: () => (isZooming = true),
    zoomend: () => (isZooming = false),
    move: () => byUser && glided(centerInView()),
    moveend() {
      destination = null;
      report();
    },
    click: ({latlng}) => pressed(pointOf(latlng)),
  });

  const resizes = new ResizeObserver(resize);
  resizes.observe(element);
  moveTo(center, zoom, false);

  return {
    moveTo,

    setInset(covered) {
      inset = covered;
      report();
    },

    /** The operator's tiles, or else the bundled outline with its labels. */
    setGround(tilesUrl) {
      ground?.remove();
      ground = tilesUrl ? L.tileLayer(tilesUrl) : new OutlineLayer();
      ground.addTo(map);
      labels.show(!tilesUrl);
    },

    setHere(point) {
      if (point) here.setLatLng(point).addTo(map);
      else here.remove();
    },

    setPins(list) {
      pins.set(list);
      labels.avoid(list);
    },

    remove() {
      resizes.disconnect();
      labels.stop();
      // Leaflet ends a zoom animation from a timer, which throws on a map that is gone.
      map._animatingZoom = false;
      map.remove();
    },
  };
}
