import type { Entity, Instant } from '@hei/shared';

export interface BackupFile {
  /** In bytes. */
  size: number;
  /** Starts from the beginning on each call. */
  chunks(): AsyncIterable<Uint8Array>;
}

/** `offered` is a download or a share sheet, neither of which says whether the file was kept. */
export type SaveOutcome = 'kept' | 'offered' | 'cancelled';

export interface BackupProgress {
  step: 'records' | 'photos' | 'checking' | 'restoring';
  /** From 0 to 1 within the step. */
  fraction: number;
}

export interface BackupJob {
  onProgress?: (progress: BackupProgress) => void;
  /** Stops the job, which then throws a refusal with the code `cancelled`. */
  signal?: AbortSignal;
}

export interface BackupSummary {
  savedAt: Instant;
  savedBy: string;
  /** Deleted records are in the file too, but not in these counts. */
  counts: Record<Entity, number>;
  photos: number;
  /** Named by a record, but not to be had when the file was saved. */
  missingPhotos: number;
}

/** A file that `checkBackup` has read to its end and found sound. */
export interface CheckedBackup {
  file: BackupFile;
  summary: BackupSummary;
  /** One for each frame. */
  checksums: number[];
  photoHashes: string[];
}
