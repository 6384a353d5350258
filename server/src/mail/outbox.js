import {randomUUID} from 'node:crypto';
import {DAY} from '#core/time';

const SHELF_LIFE = 3 * DAY;

/**
 * Stores one email, or a list of them, to go out once the transaction has committed. `kind` names
 * one of `templates.js` and `data` is its JSON input. One still unsent at `expiresAt` is dropped.
 */
export async function queueMail(tx, mails) {
  const now = tx.now();
  const rows = [mails].flat().map(({to, language, kind, data = {}, expiresAt}) => ({
    id: randomUUID(),
    recipient: to,
    language,
    kind,
    data: JSON.stringify(data),
    tries: 0,
    dueAt: now,
    expiresAt: expiresAt ?? now + SHELF_LIFE,
  }));
  if (!rows.length) return;
  await tx.db.insertInto('outbox').values(rows).execute();
  tx.afterCommit(tx.courier.wake);
}
