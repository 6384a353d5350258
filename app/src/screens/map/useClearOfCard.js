import {useEffect, useEffectEvent} from 'react';
import {centerToReveal} from './framing';

/** Moves the chosen pin out from under its card, and lets it go once the user drags it away. */
export function useClearOfCard({pin, covered, camera, onLeft}) {
  const {view} = camera;

  const reveal = useEffectEvent(() => {
    const center = pin && centerToReveal(pin, view, covered);
    if (center) camera.moveTo(center);
  });
  useEffect(() => reveal(), [pin?.lat, pin?.lng, covered, view.zoom]);

  const review = useEffectEvent(() => {
    if (pin && view.byUser && centerToReveal(pin, view, covered)) onLeft();
  });
  useEffect(() => review(), [view]);
}
