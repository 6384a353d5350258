export default ({key}) => [
  `create table users (
    id ${key} primary key,
    email ${key} not null unique,
    "passwordHash" text,
    "displayName" text,
    "photoUrl" text,
    interests text not null default '[]',
    "homeCity" text,
    "homeLat" double precision,
    "homeLng" double precision,
    language text not null,
    "suspendedAt" bigint,
    "createdAt" bigint not null
  )`,
  `create table sessions (
    id ${key} primary key,
    "userId" ${key} not null references users on delete cascade,
    "createdAt" bigint not null
  )`,
  `create index sessions_by_user on sessions ("userId")`,
];
