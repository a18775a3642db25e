import type { Db } from './database';
import type { Tables } from './tables';

/** Says whether the photo was new. */
export async function insertPhoto(db: Db, photo: Tables['photos']): Promise<boolean> {
  const inserted = await db
    .insertInto('photos')
    .values(photo)
    .onConflict((conflict) => conflict.doNothing())
    .returning('hash')
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function findPhoto(db: Db, hash: string): Promise<Uint8Array | undefined> {
  return (await db.selectFrom('photos').select('bytes').where('hash', '=', hash).executeTakeFirst())?.bytes;
}
