/** PBKDF2-SHA256, giving 32 bytes. */
export interface SlowHash {
  /** As many as this platform can run while someone waits to get in. */
  rounds: number;
  derive(text: string, salt: Uint8Array<ArrayBuffer>, rounds: number): Promise<Uint8Array>;
}
