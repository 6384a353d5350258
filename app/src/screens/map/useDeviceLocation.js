import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {findDevice} from '../../services/location';

/** Where the device is, asked for when the map is first seen. `locate()` asks again. */
export function useDeviceLocation() {
  const isFocused = useIsFocused();
  const hasAsked = useRef(false);
  const [{point, problem}, setAnswer] = useState({});

  async function locate(options) {
    const answer = await findDevice(options);
    // When the device cannot be found, its last known point is kept.
    setAnswer(last => (answer.problem === 'unavailable' ? {point: last.point} : answer));
    return answer;
  }
  const ask = useEffectEvent(locate);

  useEffect(() => {
    if (!isFocused || hasAsked.current) return;
    hasAsked.current = true;
    ask();
  }, [isFocused]);

  // The user may be coming back from the settings.
  const isDenied = problem === 'denied';
  useEffect(() => {
    if (!isDenied) return;
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') ask({quietly: true});
    });
    return () => watch.remove();
  }, [isDenied]);

  return {point, isDenied, locate};
}
