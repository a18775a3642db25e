import type { ReactNode } from 'react';

export interface PhotoSource {
  /**
   * Takes and stores a photo, and hands its hash to `attach`. It stays the same function between renders, and is missing
   * while the camera is not allowed.
   */
  capture?(attach: (hash: string) => unknown): Promise<void>;
  /** A photo is on its way, so the form must not be saved yet. */
  pending: boolean;
  /** Set while the camera is not allowed. */
  reconsider?(): unknown;
  /** The camera, while it is open. */
  overlay?: ReactNode;
}
