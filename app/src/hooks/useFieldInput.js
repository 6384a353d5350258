import {useId, useState} from 'react';

/** Follows an input's focus, and ties it to its label and to the error shown under `errorId`. */
export function useFieldInput({label, error, onFocus, onBlur}) {
  const [isFocused, setFocused] = useState(false);
  const errorId = useId();

  const inputProps = {
    'aria-label': label,
    'aria-invalid': Boolean(error),
    'aria-describedby': error ? errorId : undefined,
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };
  return {isFocused, errorId, inputProps};
}
