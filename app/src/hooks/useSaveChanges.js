import {useRef} from 'react';
import {changesTo} from '../utils/changesTo';

const UNKNOWN = Symbol('a value that the server may or may not have taken');

/**
 * Gives `save(values)` for an edit form. It sends only what differs from the record as it was
 * `opened`, so that an edit made elsewhere to the rest stands.
 */
export function useSaveChanges(opened, send) {
  const inDoubt = useRef({});

  return async values => {
    const changes = changesTo({...opened, ...inDoubt.current}, values);
    if (!changes) return {};
    const result = await send(changes);
    // Unless it was refused it may have gone through, so its fields go again even if typed back.
    const wasRefused = result.error?.status < 500;
    if (!wasRefused) for (const name in changes) inDoubt.current[name] = UNKNOWN;
    return result;
  };
}
