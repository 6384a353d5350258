import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {OperatorError} from '../OperatorError.js';

const BUILT_IN = fileURLToPath(new URL('texts/', import.meta.url));

function readText(folder, name) {
  const text = new TextDecoder().decode(readFileSync(join(folder, name)));
  if (text.includes('\uFFFD')) throw new Error(`${name} must be saved as UTF-8`);
  if (!text.trim()) throw new Error(`${name} is empty`);
  return text;
}

function readFolder(folder) {
  const names = readdirSync(folder).filter(name => /^[^.].*\.md$/i.test(name));
  return Object.fromEntries(names.map(name => [name, readText(folder, name)]));
}

/** A misnamed file is refused: the operator would believe that its text is the one on show. */
function readOwn(pagesDir, known) {
  try {
    const own = readFolder(pagesDir);
    const names = Object.keys(own);
    const stray = names.find(name => !known.includes(name));
    if (names.length && !stray) return own;
    throw new Error(`it holds ${stray ?? 'no text'}, and the names are ${known.join(', ')}`);
  } catch (error) {
    throw new OperatorError(`PAGES_DIR cannot be used (${error.message}).`);
  }
}

/** Each page's Markdown, by a name such as `terms.es.md`: the operator's own, or else ours. */
export function readTexts(pagesDir) {
  const builtIn = readFolder(BUILT_IN);
  return {...builtIn, ...(pagesDir && readOwn(pagesDir, Object.keys(builtIn)))};
}
