import { UUID } from '#rules/schemas/fields.js';
import { checkoutSchema } from '#rules/schemas/offer.js';
import { signedOut } from '../core/problem.js';
import { idempotencyKeyOf } from '../http/idempotency.js';
import { API_PREFIX, originOf } from '../http/mountRoute.js';
import { checkOut, heedCallback, paymentResult } from './pay.js';

export const routes = [
  {
    method: 'POST',
    path: '/offers/:id/checkout',
    access: ['client'],
    summary: 'Pay for an offer and book it',
    body: checkoutSchema,
    run: (ctx, { user, params, body, request }) =>
      checkOut(ctx, user, params.id, body, { key: idempotencyKeyOf(request), origin: originOf(ctx, request) }),
  },
  {
    method: 'GET',
    path: '/payments/:id',
    access: ['client'],
    summary: 'The result of a payment',
    run: (ctx, { user, params }) => paymentResult(ctx, user, params.id),
  },
  {
    method: 'POST',
    path: '/payments/:id/cancel',
    access: ['client'],
    summary: 'Back out of 3-D Secure',
    run: (ctx, { user, params }) => paymentResult(ctx, user, params.id, { backedOut: true }),
  },
];

const BLANK_PAGE =
  '<!doctype html><html lang="tr"><meta charset="utf-8"><meta name="color-scheme" content="light dark"><title>Yanımda</title></html>';

/** What the gateway calls. Bodies stay as bytes, since a signature covers exactly those. */
export async function gatewayEntrances(app, { ctx }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  app.post(`${API_PREFIX}/payments/callback`, async ({ headers, body = Buffer.alloc(0) }) => {
    const paymentId = await ctx.gateway.verifyCallback({ headers, body });
    if (!UUID.test(paymentId)) throw signedOut('bad_signature');
    await heedCallback(ctx, paymentId);
    return 'OK';
  });
  app.route({
    method: ['GET', 'POST'],
    url: '/payments/return',
    handler: (_request, reply) => reply.type('text/html').send(BLANK_PAGE),
  });
}
