import {createWriteStream} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {MAX_IMAGE_BYTES} from '#core/limits';
import {Refusal} from '#core/refusals';

const MAX_FORM_BYTES = MAX_IMAGE_BYTES + 16 * 1024;
const LIMITS = {fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 1024};

async function save(request, path) {
  // The parser would wait for ever on a sender that hung up before it began.
  if (request.raw.socket.destroyed) throw new Refusal('malformed_request');
  const part = request.isMultipart() && (await request.file({limits: LIMITS}));
  if (part?.fieldname !== 'file') throw Refusal.fields({file: 'required'});

  const {file} = part;
  file.once('limit', () => file.destroy(new Refusal('image_too_large')));
  await pipeline(file, createWriteStream(path));
  if (file.truncated) throw new Refusal('image_too_large');
}

/** Rejects once too much has come. The parser would skip for ever through what is not the file. */
const overflowOf = ({raw}) =>
  new Promise((resolve, reject) => {
    let received = 0;
    raw.pause().on('data', ({length}) => {
      received += length;
      if (received > MAX_FORM_BYTES) reject(new Refusal('image_too_large'));
    });
  });

function blameSender(error) {
  // A failed system call on the file is the server's fault. The rest is a form that is broken.
  const isOurs = ['open', 'write', 'close'].includes(error.syscall);
  throw error instanceof Refusal || isOurs ? error : new Refusal('malformed_request');
}

/** Runs `use(path)` on the form's `file`. It waits on disk, so that slow senders hold no memory. */
export async function receiveFile(request, use) {
  if (request.headers['content-length'] > MAX_FORM_BYTES) {
    throw new Refusal('image_too_large');
  }
  const folder = await mkdtemp(join(tmpdir(), 'local-plans-upload-'));
  try {
    const path = join(folder, 'image');
    await Promise.race([overflowOf(request), save(request, path)]).catch(blameSender);
    return await use(path);
  } finally {
    // A sender may not read the reply until the rest of its body has been taken.
    request.raw.unpipe().resume();
    await rm(folder, {recursive: true, force: true});
  }
}
