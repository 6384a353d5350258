import {createHmac, randomBytes} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {OperatorError} from './OperatorError.js';

export const secretFileIn = dataDir => join(dataDir, 'secret');

function storedSecret(file) {
  if (!existsSync(file)) {
    mkdirSync(dirname(file), {recursive: true, mode: 0o700});
    // Renamed into place, so that a crash leaves no empty secret.
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, randomBytes(32).toString('base64url'), {mode: 0o600, flush: true});
    renameSync(draft, file);
  }
  const secret = readFileSync(file, 'utf8').trim();
  if (secret.length < 32) throw new Error(`${file} is cut short. Delete it to get a new one`);
  return secret;
}

/** Gives `sign(purpose, text)`, a keyed hash. One purpose's signature is useless for another. */
export function createSigner({secret, dataDir}) {
  let key;
  try {
    key = secret ?? storedSecret(secretFileIn(dataDir));
  } catch (error) {
    throw new OperatorError(`The secret cannot be kept in DATA_DIR (${error.message}).`);
  }
  return (purpose, text) => createHmac('sha256', key).update(`${purpose}:${text}`).digest();
}
