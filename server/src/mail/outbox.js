import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {DAY} from '#core/time';
import {prepareInsert} from '../db/prepareInsert.js';

const SHELF_LIFE = 3 * DAY;

const COLUMNS = {
  id: 'text',
  userId: 'text',
  recipient: 'text',
  language: 'text',
  topic: 'text',
  kind: 'text',
  data: 'text',
  reasons: 'text',
  tries: 'bigint',
  dueAt: 'bigint',
  expiresAt: 'bigint',
};

const addMails = prepareInsert('outbox', COLUMNS, insert =>
  insert.onConflict(conflict =>
    conflict.columns(['userId', 'topic']).doUpdateSet({
      reasons: sql`outbox.reasons || excluded.reasons`,
      dueAt: sql`case when excluded."dueAt" < outbox."dueAt" then excluded."dueAt" else outbox."dueAt" end`,
      expiresAt: sql`excluded."expiresAt"`,
    }),
  ),
);

/**
 * Stores one email, or a list of them, to go out once the transaction has committed.
 *
 * Each is for a `userId`, or for an address `to` in a `language`. `kind` names its template, and `data`
 * is that one's input. A user has one unsent email for each `topic`: another adds its `reasons` to
 * that one. An email waits for `delay`, and one still unsent at `expiresAt` is dropped.
 */
export async function queueMail(tx, mails) {
  const now = tx.now();
  const rows = [mails].flat().map(({to, data = {}, reasons = [], delay = 0, ...mail}) => ({
    id: randomUUID(),
    recipient: to,
    data: JSON.stringify(data),
    reasons: reasons.map(reason => `${reason} `).join(''),
    tries: 0,
    dueAt: now + delay,
    expiresAt: now + SHELF_LIFE,
    ...mail,
  }));
  await addMails(tx, rows);
  if (rows.some(({dueAt}) => dueAt === now)) tx.afterCommit(tx.courier.wake);
}
