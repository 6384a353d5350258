export default ({engine, key}) => [
  // Each "word" is up to 12 characters of a community's "searchKey", from any one of them on.
  `create table community_words (
    category ${key} not null,
    word ${key} not null,
    "communityId" ${key} not null references communities,
    primary key (category, word, "communityId")
  ) ${engine === 'sqlite' ? 'without rowid' : ''}`,
  `insert into community_words
    with recursive tails (id, category, tail) as (
      select id, category, "searchKey" from communities
      union all
      select id, category, substr(tail, 2) from tails where length(tail) > 1
    )
    select distinct category, substr(tail, 1, 12), id from tails
    where substr(tail, 1, 1) not in ('', ' ')`,
];
