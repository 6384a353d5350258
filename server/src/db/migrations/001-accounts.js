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
  // "usedGeneration" is the newest pair of tokens that the device is known to have received.
  `create table sessions (
    id ${key} primary key,
    "userId" ${key} not null references users on delete cascade,
    device text not null,
    "usedGeneration" bigint not null,
    "createdAt" bigint not null,
    "lastUsedAt" bigint not null,
    "expiresAt" bigint not null
  )`,
  `create index sessions_by_user on sessions ("userId")`,
  `create table refresh_tokens (
    "sessionId" ${key} not null references sessions on delete cascade,
    generation bigint not null,
    hash ${key} not null,
    "graceEndsAt" bigint,
    primary key ("sessionId", generation)
  )`,
  `create table attempts (
    id ${key} primary key,
    email ${key} not null,
    purpose text not null,
    "passwordHash" text,
    language text not null,
    "triesLeft" bigint not null,
    "resendAt" bigint not null,
    "expiresAt" bigint not null
  )`,
  `create table counters (
    id ${key} primary key,
    count bigint not null,
    "blockedUntil" bigint not null,
    "expiresAt" bigint not null
  )`,
];
