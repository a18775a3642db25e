import type { TypedRecord } from '../records';
import type { Instant } from './vocabulary.types';

/** A record as a change wrote it. `baseVersion` is the version that the edit began from, or null for a new record. */
export type WrittenRecord = TypedRecord & { baseVersion: string | null };

/** One user action, applied whole: its main record, and the others that it wrote. */
export type ChangeEntry = WrittenRecord & {
  id: string;
  entityId: string;
  op: 'upsert' | 'delete';
  createdAt: Instant;
  carried: WrittenRecord[];
  /** The id of the person who was signed in when it was queued. */
  madeBy?: string;
  /** Other people's unsent entries that it was made on top of: their ids, and who made each. */
  includes?: Record<string, string>;
};
