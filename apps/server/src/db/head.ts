import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';

export interface Head {
  registerId: string;
  token: string;
  /** The newest change time given out. */
  changedAt: number;
  /** The database's clock, which all instances share. */
  now: number;
  knowsToken: boolean;
}

export interface LockedHead extends Head {
  /** As counted before any wait for the lock, so it may be a few short. */
  unpackedEntries: number;
}

export function headColumns(deviceToken = ''): RawBuilder<unknown> {
  return sql`head.register_id AS "registerId", head.token, head.changed_at AS "changedAt",
    floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint AS now,
    EXISTS (SELECT FROM commits WHERE digest = id_digest(${deviceToken})) AS "knowsToken"`;
}

/** Held until commit, so that change times become visible in their own order and no reader steps over one. */
export async function lockHead(tx: Db, deviceToken: string | undefined): Promise<LockedHead> {
  const { rows } = await sql<LockedHead>`
    SELECT ${headColumns(deviceToken)}, (SELECT count(*) FROM recent_entries) AS "unpackedEntries"
    FROM head FOR UPDATE`.execute(tx);
  return rows[0] as LockedHead;
}

/** Gives the head as it will be once the transaction commits. The `writes` are WITH clauses, to share its round trip. */
export async function advanceHead(
  tx: Db,
  head: Head,
  changedAt: number,
  writes: RawBuilder<unknown>[] = [],
): Promise<Head> {
  const token = randomUUID();
  await sql`WITH ${sql.join([...writes, sql`kept AS (INSERT INTO commits VALUES (id_digest(${token})))`])}
    UPDATE head SET token = ${token}, changed_at = ${changedAt}`.execute(tx);
  return { ...head, token, changedAt };
}
