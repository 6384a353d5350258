import {escapeHtml} from '../http/escapeHtml.js';
import {TEMPLATES} from './templates.js';

const BRAND = 'Local Plans';

const STYLES = {
  body: 'margin:0 auto;max-width:480px;padding:24px;font:16px/1.5 system-ui,sans-serif',
  brand: 'font-weight:700',
  heading: 'font-size:22px;font-weight:700',
  code: 'font-size:32px;font-weight:700;letter-spacing:6px',
};

const asText = ({subject, code, paragraphs, link}) =>
  [code ?? subject, ...paragraphs, link && `${link.label}: ${link.url}`, BRAND]
    .filter(Boolean)
    .join('\n\n');

const asHtml = ({subject, code, paragraphs, link}, language) =>
  [
    `<!doctype html><html lang="${language}">`,
    `<head><meta charset="utf-8"><title>${escapeHtml(subject)}</title></head>`,
    `<body style="${STYLES.body}"><p style="${STYLES.brand}">${BRAND}</p>`,
    `<p style="${code ? STYLES.code : STYLES.heading}">${escapeHtml(code ?? subject)}</p>`,
    ...paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`),
    link && `<p><a href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a></p>`,
    '</body></html>',
  ]
    .filter(Boolean)
    .join('\n');

/** Turns a row of the outbox into a message. */
export function composeMail(ctx, {recipient, language, kind, data}) {
  const content = TEMPLATES[kind][language](JSON.parse(data), ctx);
  return {
    to: recipient,
    subject: content.subject,
    text: asText(content),
    html: asHtml(content, language),
  };
}
