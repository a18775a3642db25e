/** A device's JPEG files, each named by the SHA-256 of its bytes. */
export interface PhotoStore {
  /** The SHA-256 in hexadecimal, by the platform's own code, since JavaScript is slow at it on a phone. */
  hashOf(bytes: Uint8Array): Promise<string>;
  has(hash: string): Promise<boolean>;
  /** The file as it is. `readSoundPhoto` also checks it. */
  read(hash: string): Promise<Uint8Array | undefined>;
  /** Replaces any file of that name, and resolves once the whole is stored. */
  write(hash: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the photo is not there. */
  remove(hash: string): Promise<void>;
}
