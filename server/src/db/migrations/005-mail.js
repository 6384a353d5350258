export default ({key}) => [
  // Claiming an email moves "dueAt" to the end of the claim's lease.
  `create table outbox (
    id ${key} primary key,
    recipient ${key} not null,
    language text not null,
    kind text not null,
    data text not null,
    tries bigint not null,
    "dueAt" bigint not null,
    "expiresAt" bigint not null
  )`,
  `create index outbox_by_expiry on outbox ("expiresAt")`,
];
