import {readdirSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const fromRoot = (...parts) => path.join(ROOT, ...parts);

/** Every file under a folder, sorted, leaving out hidden entries and the named ones. */
export function listFiles(folder, leaveOut = []) {
  return readdirSync(folder, {withFileTypes: true})
    .filter(({name}) => !name.startsWith('.') && name !== 'node_modules')
    .filter(({name}) => !leaveOut.includes(name))
    .flatMap(entry => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? listFiles(file, leaveOut) : [file];
    })
    .sort();
}
