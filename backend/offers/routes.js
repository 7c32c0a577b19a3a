import { choice } from '#rules/schemas/fields.js';
import { offerSchema } from '#rules/schemas/offer.js';
import { pageQuery } from '../core/paging.js';
import { listOwnOffers } from './queries.js';
import { reviseOffer, sendOffer, withdrawOffer } from './send.js';

export const routes = [
  {
    method: 'POST',
    path: '/requests/:id/offers',
    access: ['expert'],
    summary: 'Send an offer',
    creates: true,
    body: offerSchema,
    run: (ctx, { user, params, body }) => sendOffer(ctx, user.id, params.id, body),
  },
  {
    method: 'POST',
    path: '/offers/:id/revise',
    access: ['expert'],
    summary: 'Replace an offer with a new one',
    creates: true,
    body: offerSchema,
    run: (ctx, { user, params, body }) => reviseOffer(ctx, user.id, params.id, body),
  },
  {
    method: 'POST',
    path: '/offers/:id/withdraw',
    access: ['expert'],
    summary: 'Withdraw an offer',
    run: (ctx, { user, params }) => withdrawOffer(ctx, user.id, params.id),
  },
  {
    method: 'GET',
    path: '/offers',
    access: ['expert'],
    summary: 'The expert’s offers, newest first',
    query: pageQuery.shape({ status: choice(['sent', 'ended']) }),
    run: (ctx, { user, query }) => listOwnOffers(ctx, user.id, query),
  },
];
