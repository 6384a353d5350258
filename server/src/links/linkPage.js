import {wordLink} from '#core/linkWording';
import {escapeHtml} from '../http/escapeHtml.js';
import {shareUrlOf} from '../plans/records.js';

const tag = (name, kind, text) =>
  text ? `<${name} class="${kind}">${escapeHtml(text)}</${name}>` : '';

/** The tags that chat apps draw a link's preview from. */
export function previewTags(settings, preview, language) {
  const {title, community, facts} = wordLink(preview, language);
  // A chat keeps its preview for good, so the seats of an open plan are left out.
  const lasting = facts.filter(([icon]) => icon !== 'people-outline').map(([, text]) => text);
  const tags = {
    title,
    ...(community && {description: [...lasting, community].join(' · ')}),
    type: 'website',
    site_name: 'Local Plans',
    url: shareUrlOf(settings, preview),
    image: `${settings.publicUrl}/preview.png`,
    'image:width': '1200',
    'image:height': '630',
  };
  return [
    ...Object.entries(tags).map(
      ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}" />`,
    ),
    '<meta name="twitter:card" content="summary_large_image" />',
  ].join('\n');
}

/**
 * The plan as plain HTML, to be read while the app downloads. page.css lays it out as the app's own
 * screen is, and the app starts from its `data-preview`.
 */
export function linkMarkup(preview, language) {
  const {community, title, facts, description, action, loading, needsScripts} = wordLink(
    preview,
    language,
  );
  return `<div id="link" lang="${language}" data-preview="${escapeHtml(JSON.stringify(preview))}">
<header><span>Local Plans</span></header>
<main>${tag('p', 'community', community)}${tag('h1', 'title', title)}
${facts.map(([icon, text]) => tag('p', `fact ${icon}`, text)).join('\n')}
${tag('p', 'description', description)}</main>
<footer><a id="join" href="#join">${tag('span', 'action', action)}${tag('span', 'loading', loading)}</a>
${tag('noscript', 'needs-scripts', needsScripts)}</footer>
</div>`;
}
