import {ascending, readPage} from '../db/paging.js';
import {actionsOn, openQueue} from './access.js';
import {queueItemOf} from './records.js';

const OLDEST_FIRST = [ascending('reports.createdAt', 'number'), ascending('reports.id', 'string')];

export async function listQueue(ctx, user, {communityId, ...page}) {
  const {reports} = await openQueue(ctx, user, communityId);
  return readPage(reports, OLDEST_FIRST, page, row =>
    queueItemOf(row, actionsOn(row, !communityId)),
  );
}
