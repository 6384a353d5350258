import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {CITY_ZOOM} from '../../components/map/geometry';

/** The map's view. It follows `start`, the device or else the home city, until the user takes over. */
export function useCamera(start) {
  const ref = useRef(null);
  const isHeld = useRef(false);
  const [view, setView] = useState({center: start, zoom: CITY_ZOOM});

  const {lat, lng} = start;
  const follow = useEffectEvent(() => {
    // Until the map has reported a view, it is still opening at `view.center`.
    const isThere = !view.bounds && view.center.lat === lat && view.center.lng === lng;
    if (!isHeld.current && !isThere) ref.current.moveTo({lat, lng}, CITY_ZOOM);
  });
  useEffect(() => follow(), [lat, lng]);

  function hold() {
    isHeld.current = true;
  }

  return {
    ref,
    view,
    hold,
    onMove(moved) {
      if (moved.byUser) hold();
      setView(moved);
    },
    moveTo(center, zoom = view.zoom) {
      hold();
      ref.current.moveTo(center, zoom);
    },
  };
}
