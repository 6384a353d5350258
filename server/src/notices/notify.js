import {randomUUID} from 'node:crypto';
import {DAY} from '#core/time';
import {isAmong} from '../db/isAmong.js';
import {prepareInsert} from '../db/prepareInsert.js';
import {announce, rooms} from '../live/createLive.js';
import {queueMail} from '../mail/outbox.js';
import {NOTICE_EMAILS} from './emails.js';
import {noticeOf} from './records.js';

const EMAILED_ABOUT_A_PLAN = [
  'promoted',
  'cancelled',
  'changed',
  'removed',
  'reminder',
  'repeated',
  'left',
];

const raiseCounters = prepareInsert('noticeCounters', {userId: 'text', seq: 'bigint'}, insert =>
  insert
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet(eb => ({seq: eb('noticeCounters.seq', '+', eb.ref('excluded.seq'))})),
    )
    .returning(['userId', 'seq']),
);

const addNotices = prepareInsert('notices', {
  id: 'text',
  userId: 'text',
  seq: 'bigint',
  type: 'text',
  communityId: 'text',
  planId: 'text',
  changes: 'text',
  isEmailed: 'bigint',
  createdAt: 'bigint',
});

/** A counter's row stays locked until the commit, so a user's numbers rise in commit order. */
async function withNumbers(tx, notices) {
  const counts = new Map();
  for (const {userId} of notices) counts.set(userId, (counts.get(userId) ?? 0) + 1);
  // In one order, so that two transactions cannot each hold a counter that the other needs.
  const userIds = [...counts.keys()].sort();
  const counters = await raiseCounters(
    tx,
    userIds.map(userId => ({userId, seq: counts.get(userId)})),
  );
  const used = Object.fromEntries(
    counters.map(({userId, seq}) => [userId, seq - counts.get(userId)]),
  );
  return notices.map(notice => ({...notice, seq: ++used[notice.userId]}));
}

function emailFor({userId, type, communityId, planId, title, changes = [], skipsEmail}) {
  if (EMAILED_ABOUT_A_PLAN.includes(type)) {
    return {userId, kind: 'plan', topic: planId, reasons: [type, ...changes]};
  }
  return type in NOTICE_EMAILS && !skipsEmail && {userId, kind: type, data: {communityId, title}};
}

/** Stores, announces and emails each `{userId, type, communityId, planId?, title, changes?}`. */
export async function notify(tx, notices) {
  const emails = notices.map(emailFor);
  const rows = (await withNumbers(tx, notices)).map((notice, index) => ({
    planId: null,
    ...notice,
    id: randomUUID(),
    changes: notice.changes && JSON.stringify(notice.changes),
    isEmailed: emails[index] ? 1 : 0,
    createdAt: tx.now(),
  }));
  await addNotices(tx, rows);
  await queueMail(tx, emails.filter(Boolean));
  announce(
    tx,
    rows.map(row => ({to: rooms.user(row.userId), event: 'notice:new', payload: noticeOf(row)})),
  );
}

/** Tells those who run a queue that it has something new. Each gets at most one email a day for it. */
export async function notifyOfQueue(tx, userIds, {type, communityId, title}) {
  const emailed = await tx.db
    .selectFrom('notices')
    .select('userId')
    .where(isAmong(tx, 'userId', userIds))
    .where(eb => eb.and({type, communityId, isEmailed: 1}))
    .where('createdAt', '>', tx.now() - DAY)
    .execute();
  const skipsEmail = userId => emailed.some(notice => notice.userId === userId);
  await notify(
    tx,
    userIds.map(userId => ({userId, type, communityId, title, skipsEmail: skipsEmail(userId)})),
  );
}
