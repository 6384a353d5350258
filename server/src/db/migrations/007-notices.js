export default ({key}) => [
  `create table "noticeCounters" (
    "userId" ${key} primary key references users on delete cascade,
    seq bigint not null
  )`,
  `create table notices (
    id ${key} not null,
    "userId" ${key} not null references users on delete cascade,
    seq bigint not null,
    type text not null,
    "communityId" ${key} not null references communities,
    "planId" ${key} references plans,
    changes text,
    "createdAt" bigint not null,
    primary key ("userId", seq)
  )`,
];
