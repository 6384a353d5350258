export default ({key}) => [
  `create table blocks (
    "blockerId" ${key} not null references users on delete cascade,
    "blockedId" ${key} not null references users on delete cascade,
    "createdAt" bigint not null,
    primary key ("blockerId", "blockedId")
  )`,
  `create index blocks_by_blocked on blocks ("blockedId")`,
];
