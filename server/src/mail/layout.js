import {escapeHtml} from '../http/escapeHtml.js';
import {unsubscribeUrl} from './unsubscribeLinks.js';

const BRAND = 'Local Plans';

const STYLES = {
  body: 'margin:0 auto;max-width:480px;padding:24px;font:16px/1.5 system-ui,sans-serif',
  brand: 'font-weight:700',
  heading: 'font-size:22px;font-weight:700',
  code: 'font-size:32px;font-weight:700;letter-spacing:6px',
  footnote: 'font-size:13px',
};

const STOP = {
  en: 'Stop the emails that are not essential',
  es: 'Dejar de recibir los correos que no son esenciales',
};

const linkAsText = link => link && `${link.label}: ${link.url}`;

const linkAsHtml = (link, style = '') =>
  link && `<p style="${style}"><a href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a></p>`;

const asText = ({subject, code, paragraphs, link, stop}) =>
  [code ?? subject, ...paragraphs, linkAsText(link), BRAND, linkAsText(stop)]
    .filter(Boolean)
    .join('\n\n');

const asHtml = ({subject, code, paragraphs, link, stop}, language) =>
  [
    `<!doctype html><html lang="${language}">`,
    `<head><meta charset="utf-8"><title>${escapeHtml(subject)}</title></head>`,
    `<body style="${STYLES.body}"><p style="${STYLES.brand}">${BRAND}</p>`,
    `<p style="${code ? STYLES.code : STYLES.heading}">${escapeHtml(code ?? subject)}</p>`,
    ...paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`),
    linkAsHtml(link),
    linkAsHtml(stop, STYLES.footnote),
    '</body></html>',
  ]
    .filter(Boolean)
    .join('\n');

/** Turns what a template wrote into a message. */
export function composeMail(ctx, {recipient, language, userId, planEmails}, content) {
  const stop = planEmails && {label: STOP[language], url: unsubscribeUrl(ctx, userId)};
  return {
    to: recipient,
    subject: content.subject,
    text: asText({...content, stop}),
    html: asHtml({...content, stop}, language),
    icalEvent: content.calendarEntry,
    headers: content.isOptional && {
      // As it is, since a link that is folded over two lines stops working in some mail apps.
      'List-Unsubscribe': {prepared: true, value: `<${stop.url}>`},
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
