import { START_OF_TIME, type Instant, type Checkpoint, type Receipt } from '@hei/shared';
import { followRole } from '../commands/person';
import type { Database } from '../database/database.types';
import { readSetting, writeSetting } from '../database/settings';
import { noteBackendTime } from '../device-time';
import { hasBacklog } from '../schedule/backlog';

const SYNC_SETTING = 'sync';

interface SyncState {
  checkpoint: Checkpoint;
  /** Every change up to this one has been pulled. */
  cursor: Instant;
  catchingUp: boolean;
  /** By the device's own clock. */
  lastSyncAt?: Instant;
}

/** A reply, with its moment of arrival by the device's own clock. */
export type Answered<Reply> = Reply & { arrivedAt: number };

export const PULL_FROM_THE_START = { cursor: START_OF_TIME, catchingUp: true };

export async function readSyncState(db: Database): Promise<SyncState> {
  return (await readSetting<SyncState>(db, SYNC_SETTING)) ?? { checkpoint: {}, ...PULL_FROM_THE_START };
}

/** What to tell people. After the last page, a device is still catching up until it has worked out the due dates. */
export async function readSyncProgress(db: Database): Promise<Pick<SyncState, 'catchingUp' | 'lastSyncAt'>> {
  const { catchingUp, lastSyncAt } = await readSyncState(db);
  return { catchingUp: catchingUp || (await hasBacklog(db)), lastSyncAt };
}

export async function updateSyncState(db: Database, change: Partial<SyncState>): Promise<void> {
  await writeSetting(db, SYNC_SETTING, { ...(await readSyncState(db)), ...change });
}

export function checkpointOf({ registerId, token }: Receipt): Checkpoint {
  return { registerId, token };
}

/** Belongs in the transaction that stores what the reply brought, or a restored backend could go unnoticed. */
export async function keepReceipt(db: Database, reply: Answered<Receipt>, change?: Partial<SyncState>): Promise<void> {
  await updateSyncState(db, { checkpoint: checkpointOf(reply), ...change });
  if (reply.person) await followRole(db, reply.person);
  await noteBackendTime(db, reply.serverTime, reply.arrivedAt);
}

/** The state of a device that had all of the backend's changes when this reply came. */
export function caughtUp({ cursor, arrivedAt }: Answered<{ cursor: Instant }>): Partial<SyncState> {
  return { cursor, catchingUp: false, lastSyncAt: new Date(arrivedAt).toISOString() };
}
