// Calls to the payment gateway. None is made inside a transaction, and none waits for ever.
import { SECOND } from '#rules/time.js';
import { TIMED_OUT, within } from '../core/deadline.js';

export const GATEWAY_WAIT = 5 * SECOND;

const UNREACHABLE = { state: 'unreachable' };

/** The gateway's outcome, or `unreachable`: an error says nothing about whether money moved. */
export async function outcomeOf(ctx, call) {
  try {
    return await call();
  } catch (err) {
    ctx.log.warn({ err }, 'payment gateway failed');
    return UNREACHABLE;
  }
}

export async function askGateway(ctx, call, waitMs = GATEWAY_WAIT) {
  const outcome = await within(waitMs, outcomeOf(ctx, call));
  return outcome === TIMED_OUT ? UNREACHABLE : outcome;
}

export const lookUp = (ctx, paymentId) => askGateway(ctx, () => ctx.gateway.lookup(paymentId));
