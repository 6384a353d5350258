import {useEffect, useEffectEvent} from 'react';
import {centerToReveal} from './framing';

/** Moves the chosen pin out from under its card, and lets it go once the user moves it away. */
export function useClearOfCard({pin, covered, camera, onLeft}) {
  const {view} = camera;
  const center = pin && centerToReveal(pin, view, covered);

  const reveal = useEffectEvent(() => center && camera.moveTo(center));
  useEffect(() => {
    reveal();
  }, [pin?.lat, pin?.lng, covered]);

  const review = useEffectEvent(() => center && (view.byUser ? onLeft() : reveal()));
  const gesture = view.byUser && view;
  useEffect(() => {
    review();
  }, [gesture, view.zoom]);
}
