import type { Db } from './database';

/** The first instance to ask stores its candidate, and all of them use that one. */
export async function shareSigningSecret(db: Db, candidate: string): Promise<string> {
  await db
    .insertInto('signing_secret')
    .values({ secret: candidate })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('signing_secret').select('secret').executeTakeFirstOrThrow()).secret;
}

export async function storeNonce(db: Db, nonce: string, expiresAt: Date): Promise<void> {
  await db.deleteFrom('nonces').where('expires_at', '<=', new Date()).execute();
  await db.insertInto('nonces').values({ nonce, expires_at: expiresAt }).execute();
}

/** True once, for a nonce that was stored and has not expired. */
export async function spendNonce(db: Db, nonce: string): Promise<boolean> {
  const spent = await db
    .deleteFrom('nonces')
    .where('nonce', '=', nonce)
    .where('expires_at', '>', new Date())
    .returning('nonce')
    .execute();
  return spent.length > 0;
}
