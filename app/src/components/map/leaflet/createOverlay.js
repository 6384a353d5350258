/**
 * Holds elements at points of the map, in one of its panes. Leaflet's own markers each become a
 * compositor layer, which makes a hundred of them too slow to redraw on a cheap phone.
 */
export function createOverlay(map, pane) {
  const points = new Map();

  function position(element, {x, y}) {
    element.style.transform = `translate(${Math.round(x)}px, ${Math.round(y)}px)`;
  }

  /** Of a point's copies on a map that repeats, the one nearest the view. */
  function nearestCopy({lat, lng}, center) {
    return [lat, lng + 360 * Math.round((center.lng - lng) / 360)];
  }

  const spotOf = point => map.latLngToLayerPoint(nearestCopy(point, map.getCenter()));

  map.on('zoom viewreset', () =>
    points.forEach((point, element) => position(element, spotOf(point))),
  );
  map.on('zoomanim', ({center, zoom}) => {
    const middle = map.containerPointToLayerPoint(map.getSize().divideBy(2));
    const origin = map.project(center, zoom).subtract(middle);
    points.forEach((point, element) =>
      position(element, map.project(nearestCopy(point, center), zoom).subtract(origin)),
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
      position(element, spotOf(point));
    },

    remove(element) {
      points.delete(element);
      element.remove();
    },
  };
}
