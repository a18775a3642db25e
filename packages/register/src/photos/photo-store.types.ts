/** A device's JPEG files, each named by the SHA-256 of its bytes. */
export interface PhotoStore {
  has(hash: string): Promise<boolean>;
  read(hash: string): Promise<Uint8Array | undefined>;
  /** Resolves once the whole file is safely stored. */
  write(hash: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the photo is not there. */
  remove(hash: string): Promise<void>;
}
