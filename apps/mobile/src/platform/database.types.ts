import type { Database } from '@hei/register';

/** The device's one SQLite database. */
export interface DatabaseFile {
  /** Resolves once this copy of the app is the only one using the storage. Calls `onWait` if another has it. */
  claim(onWait: () => void): Promise<void>;
  open(): Promise<Database>;
  exists(): Promise<boolean>;
  /** Takes the journal and other side files too. The database must be closed. */
  erase(): Promise<void>;
}
