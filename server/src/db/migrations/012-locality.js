// Puts side by side the rows that one request reads, so that it costs the same in a large database.

const RSVP_COLUMNS = '"planId", "userId", state, ticket, "removedByBan", "updatedAt"';

const BY_ENGINE = {
  postgres: [
    `drop index rsvps_by_user`,
    `alter table rsvps drop constraint rsvps_pkey, add primary key ("userId", "planId")`,
  ],
  sqlite: [
    `alter table rsvps rename to former_rsvps`,
    `create table rsvps (
      "planId" text not null references plans,
      "userId" text not null references users on delete cascade,
      state text not null,
      ticket bigint not null,
      "removedByBan" bigint not null default 0,
      "updatedAt" bigint not null,
      primary key ("userId", "planId")
    ) without rowid`,
    `insert into rsvps select ${RSVP_COLUMNS} from former_rsvps order by "userId", "planId"`,
    `drop table former_rsvps`,
    `create index rsvps_in_line on rsvps ("planId", state, ticket)`,
  ],
};

export default ({engine}) => [
  ...BY_ENGINE[engine],
  `create index communities_by_category on communities (category, "memberCount" desc, id)`,
  `create index communities_by_cover on communities ("coverUrl") where "coverUrl" is not null`,
  `create index reports_about_admins on reports ("targetId") where status = 'open' and "aboutAdmin" = 1`,
];
