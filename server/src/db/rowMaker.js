/** Gives `rowOf(valueOf)`, which makes a row with these columns from `valueOf(position)`. */
export function rowMaker(names) {
  // Copying a blank row is much quicker than growing an empty one.
  const blank = Object.fromEntries(names.map(name => [name, null]));
  return valueOf => {
    const row = {...blank};
    for (let at = 0; at < names.length; at++) row[names[at]] = valueOf(at);
    return row;
  };
}
