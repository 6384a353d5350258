export default ({key, bytes}) => [
  `alter table users add column "planEmails" bigint not null default 1`,
  `alter table users add column "hasChosenLanguage" bigint not null default 0`,
  `alter table users add column "termsAcceptedAt" bigint`,

  // "userId" is set where only that account may finish the attempt.
  `alter table attempts add column "userId" ${key} references users on delete cascade`,
  `alter table attempts add column delivery text not null default 'sent'`,

  // The encrypted reply to a write that had an idempotency key. It is null while the write runs.
  `create table stored_replies (
    id ${key} primary key,
    "expiresAt" bigint not null,
    reply ${bytes}
  )`,
];
