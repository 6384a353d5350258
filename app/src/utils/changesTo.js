/** Those of `values` that differ from the saved record's, or null for none. */
export function changesTo(saved, values) {
  const changed = Object.entries(values).filter(([name, value]) => value !== saved[name]);
  return changed.length ? Object.fromEntries(changed) : null;
}
