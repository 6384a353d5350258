// For a table that is searched by the start of its `word` column.

const WORDS_COMPARED = 4;

/** A condition that the column begins with `prefix`, in a form that an index can seek to. */
export const startsWith = (column, prefix) => eb =>
  eb.and([eb(column, '>=', prefix), eb(column, '<', `${prefix}\u{10ffff}`)]);

async function countUses(db, entries, word, enough) {
  const uses = entries.select('word').where(startsWith('word', word)).limit(enough);
  const {count} = await db
    .selectFrom(uses.as('uses'))
    .select(db.fn.countAll().as('count'))
    .executeTakeFirst();
  return {word, count};
}

/**
 * Gives `{word, count}` for the one of `words` that begins the fewest entries, counting to `enough`.
 * `entries` is a query on the table, in the order of its key, so that PostgreSQL keeps to the index.
 */
export async function rarestOf(db, entries, words, enough) {
  const longest = words.toSorted((a, b) => b.length - a.length).slice(0, WORDS_COMPARED);
  const uses = await Promise.all(longest.map(word => countUses(db, entries, word, enough)));
  return uses.sort((a, b) => a.count - b.count)[0];
}
