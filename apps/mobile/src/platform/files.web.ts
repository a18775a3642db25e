import { getDocumentAsync } from 'expo-document-picker';
import type { SaveOutcome } from '@hei/register';
import { CHUNK_BYTES, type FileToSave, type PickedFile } from './files.types';

/** Keeps the latest download's data alive, since a page cannot tell when the browser has finished with it. */
let downloadUrl: string | undefined;

async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function* readChunks(file: Blob): AsyncIterable<Uint8Array> {
  for (let start = 0; start < file.size; start += CHUNK_BYTES) yield bytesOf(file.slice(start, start + CHUNK_BYTES));
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return undefined;
  URL.revokeObjectURL(asset.uri);
  const { file } = asset;
  return { name: file.name, size: file.size, blob: file, bytes: () => bytesOf(file), chunks: () => readChunks(file) };
}

export async function saveFile({ name, mimeType, chunks, verify }: FileToSave): Promise<SaveOutcome> {
  // The browser holds a blob outside the JavaScript heap, and pages large ones to disk.
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk as BlobPart]));
  const file = new Blob(parts, { type: mimeType });
  await verify?.({ size: file.size, chunks: () => readChunks(file) });

  await wipeFiles();
  downloadUrl = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
  return 'offered';
}

/** Files already downloaded are the person's own, and out of a page's reach. */
export async function wipeFiles(): Promise<void> {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = undefined;
}

export async function filesAreWiped(): Promise<boolean> {
  return downloadUrl === undefined;
}
