export default ({key}) => [
  // "imageUrls" is a JSON array. A removed post keeps neither its text nor its images.
  `create table posts (
    id ${key} primary key,
    "communityId" ${key} not null references communities,
    "authorId" ${key} not null references users on delete cascade,
    "clientId" ${key},
    text text not null,
    "imageUrls" text not null,
    status text not null,
    "createdAt" bigint not null,
    unique ("authorId", "communityId", "clientId")
  )`,
  `create index posts_by_age on posts ("communityId", "createdAt", id)`,
];
