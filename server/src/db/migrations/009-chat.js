export default ({key}) => [
  // Within a plan, "seq" numbers the messages, and "revision" numbers every sending and deletion.
  `create table messages (
    id ${key} primary key,
    "planId" ${key} not null references plans,
    "authorId" ${key} references users on delete set null,
    "clientId" ${key} not null,
    seq bigint not null,
    revision bigint not null,
    text text not null,
    status text not null,
    "removedByModerator" bigint not null default 0,
    "createdAt" bigint not null,
    unique ("planId", seq),
    unique ("planId", revision),
    unique ("authorId", "planId", "clientId")
  )`,
];
