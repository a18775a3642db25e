import type { Register } from '@hei/register';
import type { Role } from '@hei/shared';
import type { DatabaseFile } from '../platform/database.types';
import type { Erasable } from '../platform/erasable.types';
import type { AppConfig, FlagStore, Mode } from '../platform/flags';
import type { RecoveryStore } from '../platform/recovery-store.types';
import type { SecretStore } from '../platform/secrets.types';
import type { SlowHash } from '../platform/slow-hash.types';

/** Why the app cannot go on. Only a failed wipe has changed anything. */
export type Blocker = 'newer-database' | 'insecure-address' | 'cannot-open' | 'pin-lost' | 'wipe-failed';

export interface WipeProgress {
  /** The step under way. */
  label: string;
  done: number;
  total: number;
}

export type ModeState =
  | { phase: 'starting' }
  | { phase: 'in-another-tab' }
  | { phase: 'choosing'; setUpError?: string }
  | { phase: 'creating-pin'; recoveryCode: string }
  /** Synchronised mode has been chosen, and has no register yet. */
  | { phase: 'signed-out' }
  /** After Sign out. The register is kept, and is not opened until someone signs in. */
  | { phase: 'closed'; config: AppConfig }
  | { phase: 'setting-up'; mode: Mode }
  | { phase: 'upgrading'; fraction: number }
  /** At launch. The register is not opened until the PIN is right. */
  | { phase: 'locked'; config: AppConfig }
  /** `covered` is the lock on an open register, which keeps the screens alive beneath it. */
  | { phase: 'open'; config: AppConfig; register: Register; covered: boolean }
  | { phase: 'resetting'; progress: WipeProgress }
  | { phase: 'blocked'; blocker: Blocker; detail: string };

export interface Account {
  backendUrl: string;
  userId: string;
  /** Goes on this person's inspections and edits. */
  name: string;
  role: Role;
}

export type ConfigPatch = Partial<Pick<AppConfig, 'userId' | 'paused' | 'tutorialDone'>>;

export interface ModePlatform {
  databaseFile: DatabaseFile;
  flags: FlagStore;
  secrets: SecretStore;
  recoveryStore: RecoveryStore;
  slowHash: SlowHash;
  /** Everything else that the wipe clears, by the name shown if it will not go. */
  stores: Record<string, Erasable>;
  /** The backend that this device has a sign-in for. */
  signedInTo(): Promise<string | undefined>;
  /** Asks the backend to end this device's sign-in, if it has one. */
  revokeSignIn(): Promise<void>;
  loadSample(register: Register): Promise<unknown>;
  /** Clears up after work that a kill cut short. */
  recover(register: Register): Promise<void>;
  clock(): number;
  newId(): string;
  randomBytes(count: number): Uint8Array;
}
