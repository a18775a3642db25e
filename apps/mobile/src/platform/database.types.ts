import type { Database } from '@hei/register';
import type { Erasable } from './erasable.types';

/** The device's one SQLite database. Erasing takes its journal and other side files too, and needs it closed. */
export interface DatabaseFile extends Erasable {
  /** Resolves once this copy of the app is the only one using the storage. Calls `onWait` if another has it. */
  claim(onWait: () => void): Promise<void>;
  open(): Promise<Database>;
}
