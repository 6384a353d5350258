export default ({key}) => [
  `alter table "noticeCounters" add column "readSeq" bigint not null default 0`,
  `update "noticeCounters" set "readSeq" = seq`,

  // A notice about the central queue has no community.
  `create table former_notices as select * from notices`,
  `drop table notices`,
  `create table notices (
    id ${key} not null,
    "userId" ${key} not null references users on delete cascade,
    seq bigint not null,
    type text not null,
    "communityId" ${key} references communities,
    "planId" ${key} references plans,
    changes text,
    "createdAt" bigint not null,
    "isEmailed" bigint not null default 0,
    primary key ("userId", seq)
  )`,
  `insert into notices select *, 0 from former_notices`,
  `drop table former_notices`,
  `create index notices_by_age on notices ("createdAt")`,
];
