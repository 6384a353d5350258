import {readTexts} from '../pages/readTexts.js';
import {fail, pass, skip} from './verdicts.js';

export function checkPages({pagesDir}) {
  if (!pagesDir) return skip('Not set, so the public pages have their built-in texts.');
  try {
    readTexts(pagesDir);
  } catch (error) {
    return fail(error.message);
  }
  return pass('Its texts can be read.');
}
