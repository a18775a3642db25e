import type { Database } from '../database/database.types';
import { selectCount } from '../database/sql';
import type { Register } from '../register';
import { countRejectedEntries, countWaitingEntries } from './change-log';
import { countOpenConflicts } from './conflicts';
import { countDuplicates } from './duplicates';
import { countPhotos } from './photo-queue';

/** Work that only this device has. No two of these overlap. */
export interface UnsentCounts {
  pending: number;
  /** Changes and photos. */
  rejected: number;
  photos: number;
  drafts: number;
}

export interface CountsToSettle {
  rejected: number;
  conflicts: number;
  duplicates: number;
}

async function countRejected(db: Database): Promise<number> {
  return (await countRejectedEntries(db)) + (await countPhotos(db, 'rejected'));
}

export function countUnsent(register: Register): Promise<UnsentCounts> {
  return register.read(async ({ db }) => ({
    pending: await countWaitingEntries(db),
    rejected: await countRejected(db),
    photos: await countPhotos(db, 'waiting'),
    drafts: await selectCount(db, 'draft'),
  }));
}

/** Unlike `countToSettle`, this does not search the register for duplicates. */
export function countConflicts(register: Register): Promise<Pick<CountsToSettle, 'conflicts'>> {
  return register.read(async ({ db }) => ({ conflicts: await countOpenConflicts(db) }));
}

export function countToSettle(register: Register): Promise<CountsToSettle> {
  return register.read(async ({ db }) => ({
    rejected: await countRejected(db),
    conflicts: await countOpenConflicts(db),
    duplicates: await countDuplicates(db),
  }));
}
