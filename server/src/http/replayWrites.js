// A write with an `Idempotency-Key` runs once, and a repeat gets the first reply. Only its sender can
// repeat it: that takes the key and the same session, or with no session the same body.
import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {Refusal} from '#core/refusals';
import {DAY, MINUTE} from '#core/time';

const KEY = /^[\w-]{16,128}$/;
const KEPT_FOR = DAY;
// After this, a write that has stored no reply is taken to have died with its server.
const LONGEST_WRITE = MINUTE;
const LOOK_EVERY = 100;
const MOST_LOOKS = 80;
const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;

/** A route option, for a write whose repeat already succeeds and changes nothing. */
export const IDEMPOTENT = {isIdempotent: true};

// A reply can hold tokens. The key to it is made from the request, so it is stored nowhere.
function encrypt(secret, reply) {
  const iv = randomBytes(IV_BYTES);
  return Buffer.concat([iv, createCipheriv(CIPHER, secret, iv).update(JSON.stringify(reply))]);
}

function decrypt(secret, bytes) {
  const decipher = createDecipheriv(CIPHER, secret, bytes.subarray(0, IV_BYTES));
  return JSON.parse(decipher.update(bytes.subarray(IV_BYTES)));
}

async function claim({db, now}, {id}) {
  const running = {expiresAt: now() + LONGEST_WRITE, reply: null};
  return db
    .insertInto('stored_replies')
    .values({id, ...running})
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(running).where('stored_replies.expiresAt', '<=', now()),
    )
    .returning('id')
    .executeTakeFirst();
}

/** Sends the stored reply, and says whether there was one. */
async function replay({db}, {id, secret}, reply) {
  const row = await db
    .selectFrom('stored_replies')
    .select('reply')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row?.reply) return false;
  const {status, headers, payload} = decrypt(secret, row.reply);
  reply.code(status).headers(headers).send(payload);
  return true;
}

/** A refusal is not kept, so the same key can try again. */
function settle({db, now}, {id, secret}, reply, payload) {
  const status = reply.statusCode;
  if (status >= 400) return db.deleteFrom('stored_replies').where('id', '=', id).execute();
  const headers = Object.fromEntries(
    ['content-type', 'set-cookie'].map(name => [name, reply.getHeader(name)]),
  );
  return db
    .updateTable('stored_replies')
    .set({reply: encrypt(secret, {status, headers, payload}), expiresAt: now() + KEPT_FOR})
    .where('id', '=', id)
    .execute();
}

/** `sessionOf(request)` gives the id of the session that its token names, open or ended. */
export function replayWrites(app, ctx, sessionOf) {
  function writeOf(request, sender) {
    const {method, url, headers, routeOptions} = request;
    const key = headers['idempotency-key'];
    if (!key || ['GET', 'HEAD'].includes(method) || routeOptions.config.isIdempotent) return null;
    if (!KEY.test(key)) throw Refusal.fields({'Idempotency-Key': 'invalid'});
    const write = JSON.stringify([key, method, url, sender()]);
    return {id: ctx.sign('write', write).toString('base64url'), secret: ctx.sign('reply', write)};
  }

  app.decorateRequest('claimedWrite', null);

  // Before the guard, since the write may have ended its own session.
  app.addHook('onRequest', async (request, reply) => {
    const write = request.headers.authorization && writeOf(request, () => sessionOf(request));
    if (write && (await replay(ctx, write, reply))) return reply;
  });

  app.addHook('preHandler', async (request, reply) => {
    const write = writeOf(request, () => request.user?.sessionId ?? request.body);
    if (!write) return;
    for (let looks = 1; !(await claim(ctx, write)); looks++) {
      if (await replay(ctx, write, reply)) return reply;
      if (looks === MOST_LOOKS) throw new Refusal('unavailable');
      await setTimeout(LOOK_EVERY);
    }
    request.claimedWrite = write;
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    if (!request.claimedWrite) return done();
    settle(ctx, request.claimedWrite, reply, payload)
      .catch(error => ctx.log.warn(`A reply could not be stored for a repeat: ${error.message}`))
      .then(() => done());
  });
}

export const purgeStoredReplies = ctx =>
  ctx.db.deleteFrom('stored_replies').where('expiresAt', '<=', ctx.now()).execute();
