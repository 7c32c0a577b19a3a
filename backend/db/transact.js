import { sql } from 'kysely';

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/**
 * Runs `work` with a context whose `db` is one transaction, or in the caller's if there is one. Inside, use only that
 * context: the embedded database has a single connection, and a query outside the transaction would wait for ever.
 * Nothing slow or irreversible belongs inside; a transaction that loses a deadlock is run again.
 */
export async function transact(ctx, work, attempt = 1) {
  if (ctx.db.isTransaction) return work(ctx);
  const committed = [];
  let result;
  try {
    result = await ctx.db
      .transaction()
      .execute((db) => work({ __proto__: ctx, db, afterCommit: (action) => committed.push(action) }));
  } catch (error) {
    if (error.code !== DEADLOCK || attempt === ATTEMPTS) throw error;
    return transact(ctx, work, attempt + 1);
  }
  for (const action of committed) action();
  return result;
}

/**
 * Serialises changes to one user's time and standing until the transaction ends. Take it before any row lock: the order
 * is user, request, then payment or appointment.
 */
export function lockUser(tx, userId) {
  return sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`.execute(tx.db);
}
