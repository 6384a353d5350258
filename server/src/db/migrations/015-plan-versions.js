const THREE_HOURS = 10_800_000;

// With a whole card in the index, SQLite draws the map without reading the table.
const CARDS_IN_THE_INDEX = [
  `drop index plans_by_community`,
  `create index plans_by_community on plans (
    "communityId", "endsAt", "startsAt", status, lat, lng, category, id, version,
    "goingCount", "organizerId", title, "placeName", capacity, "pricePyg"
  )`,
];

export default ({engine}) => [
  `alter table plans rename column "lastTicket" to version`,
  ...(engine === 'sqlite' ? CARDS_IN_THE_INDEX : []),
  `alter table plans drop column revision`,
  `create index plans_by_start on plans ("communityId", "startsAt", id) where status = 'published'`,

  // Whether its people were told of a plan that repeats it.
  `alter table plans add column "isRepeated" bigint not null default 0`,
  // Null once the reminder has been sent.
  `alter table plans add column "remindAt" bigint`,
  `update plans set "remindAt" = "startsAt" - ${THREE_HOURS} where "startsAt" > ${Date.now()}`,
  `create index plans_to_remind on plans ("remindAt") where "remindAt" is not null`,

  `alter table rsvps add column "droppedOut" bigint not null default 0`,
  `alter table rsvps add column "hasCalendarEntry" bigint not null default 0`,
  // The last message that they read, and the last of the organizer's that they were told about.
  `alter table rsvps add column "readSeq" bigint not null default 0`,
  `alter table rsvps add column "toldSeq" bigint not null default 0`,
  `update rsvps set "readSeq" = (select max(seq) from messages where "planId" = rsvps."planId")
    where "planId" in (select "planId" from messages)`,
];
