const inDays = count => Date.now() + count * 86_400_000;

export default ({key}) => [
  // Whether a record has ever held the image.
  `alter table uploads add column "wasAttached" bigint not null default 1`,

  `alter table reports add column "imageUrls" text not null default '[]'`,
  `update reports set "imageUrls" = (select "imageUrls" from posts where id = reports."targetId")
    where status = 'open' and "targetId" in (select id from posts)`,
  // What a person was reported from, and a copy of its text or name.
  `alter table reports add column "sourceType" text`,
  `alter table reports add column "sourceText" text`,
  `alter table reports add column "expiresAt" bigint`,
  `delete from reports
    where "authorId" is null and (status <> 'open' or "targetType" in ('user', 'post'))`,
  `update reports set "expiresAt" = ${inDays(30)} where "authorId" is null`,
  `update reports set "expiresAt" = ${inDays(90)} where status <> 'open'`,

  // The messages of a deleted account, for each user who had blocked it.
  `create table hidden_messages (
    "userId" ${key} not null references users on delete cascade,
    "messageId" ${key} not null references messages,
    primary key ("userId", "messageId")
  )`,

  `create index users_suspended on users ("suspendedAt", id) where "suspendedAt" is not null`,
  `create index memberships_of_admins on memberships ("communityId", "userId", role)
    where role <> 'member'`,
  `create index communities_archived on communities ("archivedAt", id) where "archivedAt" is not null`,
];
