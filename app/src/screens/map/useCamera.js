import {useEffect, useRef, useState} from 'react';
import {CITY_ZOOM} from '../../components/map/geometry';

/** The map's view. It follows `start`, the device or else the home city, until the user takes over. */
export function useCamera(start) {
  const ref = useRef(null);
  const isHeld = useRef(false);
  const [view, setView] = useState({center: start, zoom: CITY_ZOOM});

  const {lat, lng} = start;
  useEffect(() => {
    if (!isHeld.current) ref.current?.moveTo({lat, lng}, CITY_ZOOM);
  }, [lat, lng]);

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
