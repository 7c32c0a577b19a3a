// The pages that a real provider would host: the card form and the bank's 3-D Secure step.
import formbody from '@fastify/formbody';
import { UUID } from '#rules/schemas/fields.js';
import { found } from '../../../core/problem.js';
import { answerChallenge, readCharge } from './books.js';

export const CARD_FORM_PATH = '/test-gateway/card-form';
export const challengePath = (paymentId) => `/test-gateway/challenge/${paymentId}`;

const CHALLENGE_PAGE = `<!doctype html><html lang="tr"><meta charset="utf-8"><title>3-D Secure</title>
<form method="post"><button name="answer" value="approve">Onayla</button><button name="answer" value="reject">Reddet</button></form>`;

export async function gatewayPages(app, { ctx }) {
  await app.register(formbody);
  const chargeOf = async ({ params }) => found(UUID.test(params.id) && (await readCharge(ctx, params.id)));

  app.get(challengePath(':id'), async (request, reply) => {
    await chargeOf(request);
    return reply.type('text/html').send(CHALLENGE_PAGE);
  });

  app.post(challengePath(':id'), async (request, reply) => {
    const { paymentId, returnUrl } = await chargeOf(request);
    await answerChallenge(ctx, paymentId, request.body?.answer === 'approve' ? 'charged' : 'declined');
    await app.inject({
      method: 'POST',
      url: '/api/v1/payments/callback',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams({ paymentId, signature: ctx.gateway.signatureOf(paymentId) }).toString(),
    });
    return reply.redirect(returnUrl, 303);
  });
}
