import {ACCOUNT_EMAILS} from '../accounts/emails.js';
import {NOTICE_EMAILS} from '../notices/emails.js';

/**
 * Every email, by `kind`, as `{es, en}`. Each of the two takes `(data, ctx)` at the time of sending
 * and gives plain text: `{subject, paragraphs, link?: {label, url}, code?}`.
 */
export const TEMPLATES = {
  ...ACCOUNT_EMAILS,
  ...NOTICE_EMAILS,
};
