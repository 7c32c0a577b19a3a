// The test gateway's own records, in a schema apart from our ledger, as a real provider would keep them.
import { sql } from 'kysely';
import { allRows, firstRow } from '../../../db/rows.js';

export function createBooks(ctx) {
  return sql`
    create schema if not exists test_gateway;
    create table if not exists test_gateway.charges (
      payment_id uuid primary key,
      offer_id uuid,
      amount integer not null,
      refunded integer not null default 0,
      state text not null,
      refunds_to_fail integer not null,
      return_url text,
      challenge_url text
    )`.execute(ctx.db);
}

export function writeCharge(
  ctx,
  { paymentId, offerId, amountTRY, returnUrl },
  { state, refundsToFail = 0, challengeUrl },
) {
  return firstRow(
    ctx,
    sql`insert into test_gateway.charges (payment_id, offer_id, amount, state, refunds_to_fail, return_url, challenge_url)
        values (${paymentId}, ${offerId}, ${amountTRY}, ${state}, ${refundsToFail}, ${returnUrl}, ${challengeUrl})
        returning *`,
  );
}

export const readCharge = (ctx, paymentId) =>
  firstRow(ctx, sql`select * from test_gateway.charges where payment_id = ${paymentId}`);

export function answerChallenge(ctx, paymentId, state) {
  return sql`update test_gateway.charges set state = ${state}
             where payment_id = ${paymentId} and state = 'challenge'`.execute(ctx.db);
}

/** Like a real provider's, a refund is not idempotent. Returns whether it was made. */
export async function writeRefund(ctx, paymentId, amountTRY) {
  const row = await firstRow(
    ctx,
    sql`update test_gateway.charges set
          refunded = refunded + case when refunds_to_fail > 0 then 0 else ${amountTRY}::integer end,
          refunds_to_fail = greatest(refunds_to_fail - 1, -1)
        where payment_id = ${paymentId} and state = 'charged' and refunded + ${amountTRY}::integer <= amount
        returning refunds_to_fail`,
  );
  return row?.refundsToFail === -1;
}

export async function successfulCharges(ctx) {
  const rows = await allRows(
    ctx,
    sql`select offer_id, amount, refunded from test_gateway.charges where state = 'charged'`,
  );
  return rows.map((row) => ({ offerId: row.offerId, chargedTRY: row.amount, refundedTRY: row.refunded }));
}
