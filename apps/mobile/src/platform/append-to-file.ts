import { FileMode, type File } from 'expo-file-system';

/**
 * Throws on a full disk, which `File.write` does not: on Android that can stop short in silence, and on iOS an append
 * raises an exception that Swift cannot catch.
 */
export function appendToFile(file: File, content: Uint8Array | string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}

/** The content takes the file's name only once it is whole, so a kill or a full disk never leaves half of it there. */
export function replaceFile(file: File, partial: File, content: Uint8Array | string): void {
  partial.create({ intermediates: true, overwrite: true });
  appendToFile(partial, content);
  partial.moveSync(file, { overwrite: true });
}
