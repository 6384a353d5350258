/**
 * Holds elements at points of the map, in one of its panes. Leaflet's own markers each become a
 * compositor layer, which makes a hundred of them too slow to redraw on a cheap phone.
 */
export function createOverlay(map, pane) {
  const points = new Map();

  /** Of a point's copies on a map that repeats, the one nearest the view. */
  function nearestCopy({lat, lng}, center) {
    return [lat, lng + 360 * Math.round((center.lng - lng) / 360)];
  }

  /** Positions by `left` and `top`, because an element with a transform is slower to draw. */
  function rest(point, element) {
    const {x, y} = map.latLngToLayerPoint(nearestCopy(point, map.getCenter()));
    Object.assign(element.style, {left: `${x}px`, top: `${y}px`, transform: ''});
  }

  function glide({style}, {x, y}) {
    style.transform = `translate(${x - parseFloat(style.left)}px, ${y - parseFloat(style.top)}px)`;
  }

  map.on('zoom viewreset', () => points.forEach(rest));
  map.on('zoomanim', ({center, zoom}) => {
    const middle = map.containerPointToLayerPoint(map.getSize().divideBy(2));
    const origin = map.project(center, zoom).subtract(middle);
    points.forEach((point, element) =>
      glide(element, map.project(nearestCopy(point, center), zoom).subtract(origin).round()),
    );
  });

  return {
    /** Adds the element, or moves it. */
    put(element, point) {
      if (!points.has(element)) {
        element.classList.add('map-spot', 'leaflet-zoom-animated');
        pane.append(element);
      }
      points.set(element, point);
      rest(point, element);
    },

    remove(element) {
      points.delete(element);
      element.remove();
    },
  };
}
