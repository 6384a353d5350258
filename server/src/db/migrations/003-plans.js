export default ({key}) => [
  // "status" is published or cancelled; ended is derived from "endsAt".
  `create table plans (
    id ${key} primary key,
    "communityId" ${key} not null references communities,
    "organizerId" ${key} references users on delete set null,
    "clientId" ${key},
    title text not null,
    category text not null,
    description text not null,
    "placeName" text not null,
    lat double precision not null,
    lng double precision not null,
    "startsAt" bigint not null,
    "endsAt" bigint not null,
    capacity bigint,
    "pricePyg" bigint not null,
    status text not null,
    "shareSlug" ${key} not null unique,
    "goingCount" bigint not null,
    "lastTicket" bigint not null default 0,
    "cancelledAt" bigint,
    "removedByModerator" bigint not null default 0,
    "createdAt" bigint not null,
    unique ("organizerId", "clientId")
  )`,
  // With "startsAt" in it, the map reads no row that lies outside the days asked for.
  `create index plans_by_community on plans ("communityId", "endsAt", "startsAt")`,
  // A plan numbers its joins, and "ticket" is that number: the order of the waitlist.
  `create table rsvps (
    "planId" ${key} not null references plans,
    "userId" ${key} not null references users on delete cascade,
    state text not null,
    ticket bigint not null,
    "removedByBan" bigint not null default 0,
    "updatedAt" bigint not null,
    primary key ("planId", "userId")
  )`,
  `create index rsvps_in_line on rsvps ("planId", state, ticket)`,
  `create index rsvps_by_user on rsvps ("userId", state)`,
];
