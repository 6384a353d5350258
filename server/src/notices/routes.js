import {noticesQuery} from '#core/schemas/plans';
import {listNotices} from './listNotices.js';

export async function noticeRoutes(app, {ctx}) {
  app.get(
    '/me/notices',
    {schema: {summary: 'List my notices, oldest first', querystring: noticesQuery}},
    ({user, query}) => listNotices(ctx, user, query),
  );
}
