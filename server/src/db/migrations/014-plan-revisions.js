// A whole card. PostgreSQL would gain nothing: it reads the table for any page changed lately.
const CARDS_IN_THE_INDEX = [
  `drop index plans_by_community`,
  `create index plans_by_community on plans (
    "communityId", "endsAt", "startsAt", status, lat, lng, category,
    id, revision, "goingCount", "organizerId", title, "placeName", capacity, "pricePyg"
  )`,
];

export default ({engine}) => [
  // Changes with every edit.
  `alter table plans add column revision bigint not null default 0`,
  ...(engine === 'sqlite' ? CARDS_IN_THE_INDEX : []),
];
