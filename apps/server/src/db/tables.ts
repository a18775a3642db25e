import type { AccessTables } from './migrations/001-access';
import type { SyncTables } from './migrations/001-sync';
import type { RoleTables } from './migrations/002-roles';

export type Tables = Omit<AccessTables, keyof RoleTables> & RoleTables & SyncTables;
