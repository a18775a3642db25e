import type { ReactNode } from 'react';

export interface PhotoSource {
  /** Gives the stored photo's hash, or `undefined` if none was taken. It stays the same function between renders. */
  capture(): Promise<string | undefined>;
  pending: boolean;
  /** Set while the camera is not allowed. */
  reconsider?(): unknown;
  /** The camera, while it is open. */
  overlay?: ReactNode;
}
