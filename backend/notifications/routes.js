import { record, recordId, setOf } from '#rules/schemas/fields.js';
import { pageQuery } from '../core/paging.js';
import { listNotifications, markNoticesRead } from './queries.js';

export const routes = [
  {
    method: 'GET',
    path: '/notifications',
    summary: 'Notifications, newest first, with the unread count',
    query: pageQuery,
    run: (ctx, { user, query }) => listNotifications(ctx, user.id, query),
  },
  {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark these notifications, or all, as read',
    body: record({ ids: setOf(recordId(), { max: 200 }) }),
    run: (ctx, { user, body }) => markNoticesRead(ctx, user.id, body.ids),
  },
];
