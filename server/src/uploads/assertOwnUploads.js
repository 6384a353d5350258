import {Refusal} from '#core/refusals';

/**
 * Refuses unless every URL in `fields`, which maps a field's name to a URL, a list of them or
 * nothing, is one that the user uploaded. `held` lists URLs that the record has already.
 */
export async function assertOwnUploads(ctx, user, fields, held = []) {
  const named = Object.entries(fields)
    .flatMap(([field, urls]) => [urls].flat().map(url => ({field, url})))
    .filter(({url}) => url && !held.includes(url));
  if (!named.length) return;

  const urls = named.map(({url}) => url);
  const own = await ctx.db
    .selectFrom('uploads')
    .select('url')
    .where('userId', '=', user.id)
    .where('url', 'in', urls)
    .execute();
  const foreign = named.filter(({url}) => !own.some(upload => upload.url === url));
  if (foreign.length) {
    throw Refusal.fields(Object.fromEntries(foreign.map(({field}) => [field, 'unknown_upload'])));
  }
}
