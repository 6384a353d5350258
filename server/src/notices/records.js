import {toIso} from '#core/time';
import {shape} from '../http/replySchemas.js';

export const NOTICE = shape.record(
  {
    id: shape.id,
    seq: shape.integer,
    type: shape.text,
    planId: shape.orNull(shape.id),
    communityId: shape.orNull(shape.id),
    title: shape.text,
    createdAt: shape.time,
  },
  {changes: shape.list(shape.choice('time', 'place', 'price'))},
);

export const noticeOf = ({id, seq, type, planId, communityId, title, changes, createdAt}) => ({
  id,
  seq,
  type,
  planId,
  communityId,
  // The central queue belongs to no community.
  title: title ?? 'Local Plans',
  ...(changes && {changes: JSON.parse(changes)}),
  createdAt: toIso(createdAt),
});
