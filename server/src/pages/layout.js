import MarkdownIt from 'markdown-it';
import {LANGUAGES} from '#core/choices';
import {escapeHtml} from '../http/escapeHtml.js';
import {PAGES, WORDING} from './wording.js';

// By default, HTML in a text is shown as text.
const markdown = new MarkdownIt();

function mailLink(address) {
  const href = `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  return `<a href="${escapeHtml(href)}">${escapeHtml(address)}</a>`;
}

/** As HTML, what `{{operator}}` and `{{contact}}` stand for. One that is not set is left out. */
const detailsOf = ({operatorName, contactEmail}) => ({
  ...(operatorName && {operator: escapeHtml(operatorName)}),
  ...(contactEmail && {contact: mailLink(contactEmail)}),
});

const languageLinks = (page, language) =>
  LANGUAGES.filter(other => other !== language)
    .map(other => `<a href="/${page}?lang=${other}" lang="${other}">${WORDING[other].language}</a>`)
    .join('');

const pageLinks = (page, language) =>
  Object.entries(PAGES)
    .map(([path, names]) => {
      const current = path === page ? ' aria-current="page"' : '';
      return `<a href="/${path}?lang=${language}"${current}>${names[language]}</a>`;
    })
    .join('');

/** Each part is HTML. */
export const wholePage = ({language, title, corner = '', main, footer}) => `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Local Plans</title>
<link rel="icon" href="/favicon.svg" type="image/svg+xml">
<link rel="stylesheet" href="/page.css">
<link rel="stylesheet" href="/texts.css">
</head>
<body>
<header><a class="brand" href="/">Local Plans</a>${corner}</header>
<main>${main}</main>
${footer ? `<footer>${footer}</footer>` : ''}
</body>
</html>`;

/** A whole public page around its Markdown `text`. */
export function layOut(settings, {page, language, text}) {
  const words = WORDING[language];
  const details = detailsOf(settings);
  const body = markdown
    .render(text)
    .replace(/{{\s*(operator|contact)\s*}}/g, (slot, name) => details[name] ?? words.unnamed);
  const signature = Object.entries(details)
    .map(([name, html]) => `<p>${words[name]}: ${html}</p>`)
    .join('');
  const action =
    page === 'delete-account'
      ? `<p class="action"><a href="/app/profile/delete">${words.startDeleting}</a></p>`
      : '';

  return wholePage({
    language,
    title: PAGES[page][language],
    corner: languageLinks(page, language),
    main: body + action,
    footer: `${signature}<nav>${pageLinks(page, language)}</nav>`,
  });
}
