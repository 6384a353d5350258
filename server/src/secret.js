import {createHmac, randomBytes} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

function storedSecret(dataDir) {
  const file = join(dataDir, 'secret');
  if (!existsSync(file)) {
    mkdirSync(dataDir, {recursive: true, mode: 0o700});
    writeFileSync(file, randomBytes(32).toString('base64url'), {mode: 0o600, flush: true});
  }
  return readFileSync(file, 'utf8');
}

/** Gives `sign(purpose, text)`, a keyed hash. One purpose's signature is useless for another. */
export function createSigner({secret, dataDir}) {
  const key = secret ?? storedSecret(dataDir);
  return (purpose, text) => createHmac('sha256', key).update(`${purpose}:${text}`).digest();
}
