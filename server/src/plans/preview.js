import {escapeHtml} from '../http/escapeHtml.js';
import {describeTimes} from './describeTimes.js';
import {shareUrlOf} from './records.js';
import {isSlug} from './slug.js';

const CANCELLED = {es: 'Cancelado', en: 'Cancelled'};

const findShared = (ctx, slug) =>
  ctx.db
    .selectFrom('plans')
    .innerJoin('communities', 'communities.id', 'plans.communityId')
    .leftJoin('users', 'users.id', 'plans.organizerId')
    .selectAll('plans')
    .select(['communities.name', 'communities.visibility', 'users.language'])
    .where('plans.shareSlug', '=', slug)
    .where('communities.archivedAt', 'is', null)
    .executeTakeFirst();

function summaryOf(plan) {
  if (plan.visibility !== 'public' || plan.removedByModerator) return {title: plan.name};
  // A preview is fetched for a whole group chat, so the organizer's language is the best guess.
  const language = plan.language ?? 'es';
  const when = plan.status === 'cancelled' ? CANCELLED[language] : describeTimes(plan, language);
  return {title: plan.title, description: `${when} · ${plan.name}`};
}

/** The Open Graph tags for a shared link, or null if it leads to no plan. Anyone may read them. */
export async function previewTags(ctx, typedSlug) {
  const slug = typedSlug.toLowerCase();
  const plan = isSlug(slug) && (await findShared(ctx, slug));
  if (!plan) return null;
  const tags = {
    ...summaryOf(plan),
    type: 'website',
    site_name: 'Local Plans',
    url: shareUrlOf(ctx.settings, plan),
    image: `${ctx.settings.publicUrl}/apple-touch-icon.png`,
  };
  return Object.entries(tags)
    .map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}" />`)
    .join('\n');
}
