import type { Erasable } from './erasable.types';

/** Holds the recovery code's hash. It is kept beside the register, so whatever copies one copies the other. */
export interface RecoveryStore extends Erasable {
  read(): Promise<string | undefined>;
  write(hash: string): Promise<void>;
}
