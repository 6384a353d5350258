/** All that one user may see of another. Null stands for a deleted account. */
export const personOf = (id, {displayName, photoUrl}) => (id ? {id, displayName, photoUrl} : null);
