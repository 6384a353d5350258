import {useDeferredValue, useEffect, useMemo, useState} from 'react';

/**
 * The server's own `{problem, strength}` for a new password. It is null while the password is empty
 * or the word lists have not loaded, and the server then still has the last word.
 */
export function usePasswordVerdict(typed, email) {
  const [policy, setPolicy] = useState(null);
  const password = useDeferredValue(typed);
  const isEmpty = !typed;

  // Asking again when typing starts makes up for a download that failed.
  useEffect(() => {
    import('@local-plans/core/passwordPolicy').then(setPolicy, () => {});
  }, [isEmpty]);

  return useMemo(
    () => (policy && password ? policy.judgePassword(password, email) : null),
    [policy, password, email],
  );
}
