// What a check gives. Its text never quotes a setting that can hold a secret.
export const pass = text => ({mark: 'ok', text});

export const skip = text => ({mark: '-', text});

/** `setting` is the one to mend, where that is not the one being tried. */
export const fail = (text, setting) => ({mark: 'FAIL', text, setting});
