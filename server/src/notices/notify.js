import {randomUUID} from 'node:crypto';
import {rooms} from '../live/createLive.js';
import {queueMail} from '../mail/outbox.js';
import {NOTICE_EMAILS} from './emails.js';
import {noticeOf} from './records.js';

// A waitlist has no limit, but the parameters of one statement have.
const BATCH = 1000;

/** A counter's row stays locked until the commit, so a user's numbers rise in commit order. */
async function withNumbers(tx, notices) {
  const counts = new Map();
  for (const {userId} of notices) counts.set(userId, (counts.get(userId) ?? 0) + 1);
  const counters = await tx.db
    .insertInto('noticeCounters')
    .values([...counts].map(([userId, seq]) => ({userId, seq})))
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet(eb => ({seq: eb('noticeCounters.seq', '+', eb.ref('excluded.seq'))})),
    )
    .returning(['userId', 'seq'])
    .execute();
  const used = Object.fromEntries(
    counters.map(({userId, seq}) => [userId, seq - counts.get(userId)]),
  );
  return notices.map(notice => ({...notice, seq: ++used[notice.userId]}));
}

async function store(tx, notices) {
  const numbered = await withNumbers(tx, notices);
  const rows = numbered.map(({userId, seq, type, communityId, planId = null, changes}) => ({
    id: randomUUID(),
    userId,
    seq,
    type,
    communityId,
    planId,
    changes: changes ? JSON.stringify(changes) : null,
    createdAt: tx.now(),
  }));
  await tx.db.insertInto('notices').values(rows).execute();
  tx.afterCommit(() => {
    rows.forEach((row, at) => {
      const notice = noticeOf({...row, title: notices[at].title});
      tx.live.to(rooms.user(row.userId)).emit('notice:new', notice);
    });
  });
}

const emailKindOf = ({type}) => `plan_${type}`;

async function email(tx, notices) {
  if (!notices.length) return;
  const userIds = notices.map(({userId}) => userId);
  const users = await tx.db
    .selectFrom('users')
    .select(['id', 'email as to', 'language'])
    .where('id', 'in', userIds)
    .execute();
  const recipients = new Map(users.map(({id, ...recipient}) => [id, recipient]));
  const mails = notices.map(notice => ({
    ...recipients.get(notice.userId),
    kind: emailKindOf(notice),
    data: {title: notice.title, changes: notice.changes, ...notice.facts},
  }));
  await queueMail(tx, mails);
}

/**
 * Delivers notices, each `{userId, type, communityId, planId?, title, changes?, facts?}`. One whose
 * type has an email is also mailed, with its `facts` about the plan.
 */
export async function notify(tx, notices) {
  // In one order, so that two transactions cannot each hold a counter that the other needs.
  const sorted = notices.toSorted((a, b) => (a.userId > b.userId) - (a.userId < b.userId));
  for (let start = 0; start < sorted.length; start += BATCH) {
    const batch = sorted.slice(start, start + BATCH);
    await store(tx, batch);
    await email(
      tx,
      batch.filter(notice => emailKindOf(notice) in NOTICE_EMAILS),
    );
  }
}
