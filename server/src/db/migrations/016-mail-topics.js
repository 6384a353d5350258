import {sql} from 'kysely';

/** An unsent email about a plan held the plan's details. Now it names the plan and the person. */
async function convertPlanEmails(db) {
  const {rows} = await sql`select * from former_outbox where kind like 'plan%'`.execute(db);
  for (const {id, recipient, kind, data, dueAt, expiresAt} of rows) {
    const {url, changes = []} = JSON.parse(data);
    const reasons = `${[kind.replace('plan_', ''), ...changes].join(' ')} `;
    await sql`
      insert into outbox (id, "userId", topic, kind, data, reasons, tries, "dueAt", "expiresAt")
      select ${id}, users.id, plans.id, 'plan', '{}', ${reasons}, 0,
        cast(${dueAt} as bigint), cast(${expiresAt} as bigint)
      from users, plans where email = ${recipient} and "shareSlug" = ${url.split('/').at(-1)}
      on conflict ("userId", topic) do update set reasons = outbox.reasons || excluded.reasons
    `.execute(db);
  }
}

export default ({key}) => [
  `create table former_outbox as select * from outbox`,
  `drop table outbox`,
  // An email goes to a user, or to a bare "recipient" in a "language". A user has one for each
  // "topic", and more news about it adds to its "reasons".
  `create table outbox (
    id ${key} primary key,
    "userId" ${key} references users on delete cascade,
    recipient ${key},
    language text,
    topic ${key},
    kind text not null,
    data text not null,
    reasons text not null default '',
    tries bigint not null,
    "dueAt" bigint not null,
    "claimedUntil" bigint not null default 0,
    "expiresAt" bigint not null,
    unique ("userId", topic)
  )`,
  `create index outbox_by_time on outbox ("dueAt")`,
  `create index outbox_of_codes on outbox ("dueAt") where kind = 'code'`,
  `insert into outbox (id, recipient, language, kind, data, tries, "dueAt", "expiresAt")
    select * from former_outbox where kind not like 'plan%'`,
  convertPlanEmails,
  `drop table former_outbox`,
];
