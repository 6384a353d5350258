import {toIso} from '#core/time';

export const noticeOf = ({id, seq, type, planId, communityId, title, changes, createdAt}) => ({
  id,
  seq,
  type,
  planId,
  communityId,
  title,
  ...(changes && {changes: JSON.parse(changes)}),
  createdAt: toIso(createdAt),
});
