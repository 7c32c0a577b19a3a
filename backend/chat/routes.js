import { pageQuery } from '../core/paging.js';
import { setBlock } from './blocks.js';
import { listThreads, readHistory } from './threads.js';

const THREAD = '/requests/:requestId/threads/:expertId';
const access = ['client', 'expert'];

export const chatRoutes = [
  {
    method: 'GET',
    path: '/threads',
    summary: 'List my threads, each with its last message and unread count',
    access,
    query: pageQuery,
    run: (ctx, { user, query }) => listThreads(ctx, user, query),
  },
  {
    method: 'GET',
    path: `${THREAD}/messages`,
    summary: 'Get a thread and its messages, newest first',
    query: pageQuery,
    run: (ctx, { user, params, query }) => readHistory(ctx, user, params, query),
  },
  {
    method: 'POST',
    path: `${THREAD}/block`,
    summary: 'Block the other person in a thread',
    access,
    run: (ctx, { user, params }) => setBlock(ctx, user, params, true),
  },
  {
    method: 'POST',
    path: `${THREAD}/unblock`,
    summary: 'Lift my block on the other person in a thread',
    access,
    run: (ctx, { user, params }) => setBlock(ctx, user, params, false),
  },
];
