import {randomUUID} from 'node:crypto';
import {rooms} from '../live/createLive.js';
import {queueMail} from '../mail/outbox.js';
import {NOTICE_EMAILS} from './emails.js';
import {noticeOf} from './records.js';

// A waitlist has no limit, but the parameters of one statement have.
const BATCH = 1000;

/** A counter's row stays locked until the commit, so a user's numbers rise in commit order. */
const drawNumbers = (tx, userIds) =>
  tx.db
    .insertInto('noticeCounters')
    .values(userIds.map(userId => ({userId, seq: 1})))
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet(eb => ({seq: eb('noticeCounters.seq', '+', 1)})),
    )
    .returning(['userId', 'seq'])
    .execute();

async function store(tx, userIds, {type, communityId, planId = null, title, changes}) {
  const news = {type, communityId, planId, changes: changes ? JSON.stringify(changes) : null};
  const numbers = await drawNumbers(tx, userIds);
  const rows = numbers.map(number => ({...news, ...number, id: randomUUID(), createdAt: tx.now()}));
  await tx.db.insertInto('notices').values(rows).execute();
  tx.afterCommit(() => {
    for (const row of rows) {
      tx.live.to(rooms.user(row.userId)).emit('notice:new', noticeOf({...row, title}));
    }
  });
}

async function email(tx, userIds, kind, data) {
  const recipients = await tx.db
    .selectFrom('users')
    .select(['email as to', 'language'])
    .where('id', 'in', userIds)
    .execute();
  await queueMail(
    tx,
    recipients.map(recipient => ({...recipient, kind, data})),
  );
}

/**
 * Gives each user the notice `{type, communityId, planId?, title, changes?}`. A type that has an
 * email is also mailed, with `facts` about the plan.
 */
export async function notify(tx, userIds, notice, facts) {
  const {type, title, changes} = notice;
  const kind = `plan_${type}`;
  // In one order, so that two transactions cannot each hold a counter that the other needs.
  const sorted = userIds.toSorted();
  for (let start = 0; start < sorted.length; start += BATCH) {
    const batch = sorted.slice(start, start + BATCH);
    await store(tx, batch, notice);
    if (kind in NOTICE_EMAILS) await email(tx, batch, kind, {title, changes, ...facts});
  }
}
