import {MINUTE, SECOND} from '@local-plans/core/time';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {now, onTimeJump} from '../services/time';

/** The server's time, renewed on each whole `step` and at the instant `wakeAt`. */
export function useNow({step = MINUTE, wakeAt} = {}) {
  const [time, setTime] = useState(now);

  useEffect(() => {
    const tick = () => setTime(now());
    // The clock may have been set back before this began to watch it.
    if (now() < time - SECOND) return tick();
    const nextStep = time - (time % step) + step;
    const next = wakeAt > time ? Math.min(wakeAt, nextStep) : nextStep;
    // A timer can fire a moment early, and the time must still move.
    const timer = setTimeout(() => setTime(Math.max(now(), next)), next - now());
    const stopWatching = onTimeJump(tick);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
      foreground.remove();
    };
  }, [time, step, wakeAt]);

  return time;
}
