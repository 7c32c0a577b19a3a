import { CATEGORY_IDS, VISIT_MODES } from '#rules/categories.js';
import { districtNamed, PROVINCES } from '#rules/places.js';
import { choice, singleLine } from '#rules/schemas/fields.js';
import { closeRequestSchema, requestSchema } from '#rules/schemas/request.js';
import { pageQuery } from '../core/paging.js';
import { insertRequest } from './create.js';
import { closeRequest, openToAll } from './end.js';
import { hideRequest, listFeed, readFeedRequest, unhideRequest } from './feed.js';
import { listRequests, readRequest } from './queries.js';

const officialDistrict = (text) => PROVINCES.map((city) => districtNamed(city, text)).find(Boolean) ?? text;

const feedQuery = pageQuery.shape({
  category: choice(CATEGORY_IDS),
  mode: choice(VISIT_MODES),
  district: singleLine({ max: 40 }).transform((text) => (typeof text === 'string' ? officialDistrict(text) : text)),
});

export const routes = [
  {
    method: 'POST',
    path: '/requests',
    access: ['client'],
    summary: 'Post a request',
    consent: true,
    creates: true,
    body: requestSchema,
    run: (ctx, { user, body }) => insertRequest(ctx, user, body),
  },
  {
    method: 'GET',
    path: '/requests',
    access: ['client'],
    summary: 'The client’s requests, newest first',
    query: pageQuery.shape({ status: choice(['open']) }),
    run: (ctx, { user, query }) => listRequests(ctx, user.id, query),
  },
  {
    method: 'GET',
    path: '/requests/:id',
    access: ['client'],
    summary: 'A request with its offers',
    run: (ctx, { user, params }) => readRequest(ctx, user.id, params.id),
  },
  {
    method: 'POST',
    path: '/requests/:id/close',
    access: ['client'],
    summary: 'Close a request',
    body: closeRequestSchema,
    run: (ctx, { user, params, body }) => closeRequest(ctx, user.id, params.id, body.reason),
  },
  {
    method: 'POST',
    path: '/requests/:id/open-to-all',
    access: ['client'],
    summary: 'Show a direct request to every matching expert',
    run: (ctx, { user, params }) => openToAll(ctx, user.id, params.id),
  },
  {
    method: 'GET',
    path: '/feed',
    access: ['expert'],
    summary: 'Open requests that match the expert, newest first',
    query: feedQuery,
    run: (ctx, { user, query }) => listFeed(ctx, user.id, query),
  },
  {
    method: 'GET',
    path: '/feed/:id',
    access: ['expert'],
    summary: 'A request with the expert’s own offers and calendar',
    run: (ctx, { user, params }) => readFeedRequest(ctx, user.id, params.id),
  },
  {
    method: 'POST',
    path: '/feed/:id/hide',
    access: ['expert'],
    summary: 'Hide a request from the feed',
    run: (ctx, { user, params }) => hideRequest(ctx, user.id, params.id),
  },
  {
    method: 'POST',
    path: '/feed/:id/unhide',
    access: ['expert'],
    summary: 'Bring a hidden request back',
    run: (ctx, { user, params }) => unhideRequest(ctx, user.id, params.id),
  },
];
