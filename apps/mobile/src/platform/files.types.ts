export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  /** In a browser: the file itself, which a worker can be handed. */
  blob?: Blob;
  bytes(): Promise<Uint8Array>;
  /** Starts from the beginning on each call. */
  chunks(): AsyncIterable<Uint8Array>;
}

export interface FileToSave {
  name: string;
  mimeType: string;
  /** Text is saved as UTF-8. If this throws, no file is offered. */
  chunks: AsyncIterable<Uint8Array | string>;
  /** Is given the file as it was written. If this throws, the file is removed. */
  verify?(written: Pick<PickedFile, 'size' | 'chunks'>): Promise<void>;
}

export const CHUNK_BYTES = 1024 * 1024;
