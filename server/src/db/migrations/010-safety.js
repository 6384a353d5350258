export default ({key}) => [
  `create table blocks (
    "blockerId" ${key} not null references users on delete cascade,
    "blockedId" ${key} not null references users on delete cascade,
    "createdAt" bigint not null,
    primary key ("blockerId", "blockedId")
  )`,
  `create index blocks_by_blocked on blocks ("blockedId")`,
  // A report outlives its target and both accounts. "text" is a copy of what was reported, and
  // "aboutAdmin" says whether its author was then an admin of the community.
  `create table reports (
    id ${key} primary key,
    "reporterId" ${key} references users on delete set null,
    "targetType" text not null,
    "targetId" ${key} not null,
    "authorId" ${key} references users on delete set null,
    "communityId" ${key} references communities,
    "aboutAdmin" bigint not null,
    text text not null,
    reason text not null,
    note text,
    status text not null,
    "createdAt" bigint not null,
    unique ("reporterId", "targetId")
  )`,
  `create index reports_by_target on reports ("targetId")`,
  `create index reports_by_author on reports ("authorId")`,
  `create index reports_by_age on reports (status, "createdAt", id)`,
  `create index reports_by_community on reports ("communityId", status, "createdAt", id)`,
];
