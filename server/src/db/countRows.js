/** How many rows a query has. It must select nothing yet. */
export async function countRows(query) {
  const {count} = await query.select(eb => eb.fn.countAll().as('count')).executeTakeFirst();
  return count;
}
