import {useRef} from 'react';
import {newClientId} from '../utils/newClientId';

const UNKNOWN = Symbol('a value that the server may or may not have taken');

/** Those of `values` that differ from the saved record's, or null for none. */
function changesTo(saved, values) {
  const changed = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(saved[name]),
  );
  return changed.length ? Object.fromEntries(changed) : null;
}

/**
 * Gives `save(values)` for a form that creates one record, however many tries that takes. If an
 * earlier try went through unseen with other values, `amend(record, changes, createAnew)` settles it.
 */
export function useSaveNew(create, amend) {
  const clientId = useRef(null);

  return async function save(values) {
    clientId.current ??= newClientId();
    const created = await create({...values, clientId: clientId.current});
    const changes = created.data && changesTo(created.data, values);
    if (!changes) return created;
    return amend(created.data, changes, function createAnew() {
      clientId.current = null;
      return save(values);
    });
  };
}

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
