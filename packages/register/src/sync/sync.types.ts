import type { Instant, SyncBackend } from '@hei/shared';
import type { PhotoStore } from '../photos/photo-store.types';
import type { Register } from '../register';

export interface SyncOptions {
  register: Register;
  backend: SyncBackend;
  photos: PhotoStore;
}

export interface SyncProblem {
  kind: 'unreachable' | 'signed-out' | 'app-too-old' | 'different-register' | 'failed';
  /** Ready to show. */
  message: string;
  /** The sign-in did not run out: the person's access was taken away. */
  isRevoked?: boolean;
  /** How long the backend asked to be left alone. */
  retryAfterMs?: number;
}

export interface SyncStatus {
  phase: 'idle' | 'pushing' | 'pulling' | 'photos';
  /** Of the phase. A check that finds nothing to do has none. */
  progress?: { done: number; total: number };
  /** The device holds only part of the register, so its counts and dates may be incomplete. */
  catchingUp: boolean;
  lastSyncAt?: Instant;
  /** Why the last attempt failed. It stays until the backend next takes or gives something. */
  problem?: SyncProblem;
  /** Set while the device's clock is far from the backend's. Positive when it is ahead. */
  clockErrorMs?: number;
}

export interface SyncLoop {
  /** Resolves, and never rejects, once an attempt that began after the call has ended. */
  syncNow(): Promise<SyncStatus>;
  /** Drops the request under way, and resolves once nothing more will be written. */
  stop(): Promise<void>;
  /** The same object until something changes. */
  getStatus(): SyncStatus;
  /** Returns the way to stop. */
  subscribe(listener: () => void): () => void;
  /** Downloads a photo into the store, unless it is there. Throws a `Refusal` when it cannot. */
  fetchPhoto(hash: string): Promise<void>;
}
