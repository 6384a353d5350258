export default ({key}) => [
  // Archiving clears "nameKey", which frees the name.
  `create table communities (
    id ${key} primary key,
    name text not null,
    "nameKey" ${key} unique,
    "searchKey" ${key} not null,
    category text not null,
    description text not null,
    rules text not null,
    "coverUrl" text,
    visibility text not null,
    "ownerId" ${key} references users on delete set null,
    "memberCount" bigint not null,
    "archivedAt" bigint,
    "createdAt" bigint not null
  )`,
  `create index communities_by_size on communities ("memberCount" desc, id)`,
  `create index communities_by_owner on communities ("ownerId")`,
  `create table memberships (
    "communityId" ${key} not null references communities,
    "userId" ${key} not null references users on delete cascade,
    role text not null,
    status text not null,
    "joinedAt" bigint not null,
    primary key ("communityId", "userId")
  )`,
  `create index memberships_by_age on memberships ("communityId", status, "joinedAt", "userId")`,
  `create index memberships_by_user on memberships ("userId", status, "communityId")`,
];
