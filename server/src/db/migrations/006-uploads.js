export default ({key, bytes}) => [
  `create table uploads (
    url ${key} primary key,
    "userId" ${key} not null references users on delete cascade,
    "createdAt" bigint not null,
    image ${bytes} not null
  )`,
  `create index uploads_by_user on uploads ("userId", "createdAt")`,
];
