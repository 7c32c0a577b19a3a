import { StartError } from '../core/settings.js';

const MIXED_USE = {
  trial: 'A trial has used this database, so it holds sample accounts that anyone can open. Give production its own.',
  production: 'This is a production database. A trial or stand-in would let anyone sign in to it.',
};

/** Ties a database to production or to trials at its first use, and checks that our keys open it. */
export async function claimDatabase({ db, vault, settings }) {
  const purpose = settings.production ? 'production' : 'trial';
  await db
    .insertInto('installation')
    .values({ purpose, keyCheckSealed: vault.seal('key check') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const claim = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (claim.purpose !== purpose) throw new StartError(MIXED_USE[claim.purpose]);
  try {
    vault.open(claim.keyCheckSealed);
  } catch {
    throw new StartError(
      `ENCRYPTION_KEYS lacks the key "${claim.keyCheckSealed.split(':')[0]}" that this database needs.`,
    );
  }
}
