export default ({key}) => [
  // "rank" orders the bundled places and is null for imported ones. "nameWords" and "allWords" hold
  // the search words of the name, and of the name and city, each after a space.
  `create table places (
    id ${key} primary key,
    name text not null,
    city text,
    kind text,
    lat double precision not null,
    lng double precision not null,
    rank bigint,
    "nameWords" ${key} not null,
    "allWords" text not null
  )`,
  `create index places_by_rank on places (rank) where rank is not null`,
  `create index places_by_name on places ("nameWords", id)`,
  // Finds an imported place by the start of any word. Among equal words, the lightest is the best.
  // "allWords" is repeated so that a search for several words is narrowed before any join.
  `create table place_words (
    word ${key} not null,
    weight bigint not null,
    "placeId" ${key} not null,
    "allWords" text not null,
    primary key (word, weight, "placeId")
  )`,
];
