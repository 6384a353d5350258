import {Refusal} from '#core/refusals';

/**
 * Notes that a record is taking these images, or refuses unless the user uploaded each. `fields` maps
 * a field's name to a URL, a list of them or nothing. `held` lists those that the record has already.
 */
export async function attachUploads(ctx, user, fields, held = []) {
  const named = Object.entries(fields)
    .flatMap(([field, urls]) => [urls].flat().map(url => ({field, url})))
    .filter(({url}) => url && !held.includes(url));
  if (!named.length) return;

  const urls = named.map(({url}) => url);
  const own = await ctx.db
    .updateTable('uploads')
    .set({wasAttached: 1})
    .where('userId', '=', user.id)
    .where('url', 'in', urls)
    .returning('url')
    .execute();
  const foreign = named.filter(({url}) => !own.some(upload => upload.url === url));
  if (foreign.length) {
    throw Refusal.fields(Object.fromEntries(foreign.map(({field}) => [field, 'unknown_upload'])));
  }
}
