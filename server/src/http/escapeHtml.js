/** Makes text safe between tags and inside a quoted attribute. */
export const escapeHtml = text => text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
