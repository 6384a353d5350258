// For a table whose key begins with a `word` column.

const WORDS_COMPARED = 4;

/** A condition that the column begins with `prefix`, in a form that an index can seek to. */
export const startsWith = (column, prefix) => eb =>
  eb.and([eb(column, '>=', prefix), eb(column, '<', `${prefix}\u{10ffff}`)]);

async function countUses(db, table, word, enough) {
  const uses = db.selectFrom(table).select('word').where(startsWith('word', word));
  const {count} = await db
    .selectFrom(uses.orderBy('word').limit(enough).as('uses'))
    .select(db.fn.countAll().as('count'))
    .executeTakeFirst();
  return {word, count};
}

/** Gives `{word, count}` for the one of `words` that fewest rows begin with. It counts to `enough`. */
export async function rarestOf(db, table, words, enough) {
  const longest = words.toSorted((a, b) => b.length - a.length).slice(0, WORDS_COMPARED);
  const uses = await Promise.all(longest.map(word => countUses(db, table, word, enough)));
  return uses.sort((a, b) => a.count - b.count)[0];
}
