import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { SaveOutcome } from '@hei/register';
import { t } from '@hei/shared';
import { appendToFile } from './append-to-file';
import { chooseDestination, createInFolder } from './file-destination';
import { CHUNK_BYTES, type FileToSave, type PickedFile } from './files.types';
import { showToast } from './toast';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');
/** Named by expo-document-picker. */
const pickedFolder = (): Directory => new Directory(Paths.cache, 'DocumentPicker');
const foldersWithCopies = (): Directory[] => [exportsFolder(), pickedFolder()];

/** No handle stays open, since Android can close that of a file in a chosen folder whenever it collects garbage. */
function readChunk(file: File, offset: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(CHUNK_BYTES);
  } finally {
    handle.close();
  }
}

async function* readChunks(file: File): AsyncIterable<Uint8Array> {
  let offset = 0;
  for (let chunk = readChunk(file, offset); chunk.length > 0; chunk = readChunk(file, offset)) {
    offset += chunk.length;
    yield chunk;
    // These reads are synchronous, so the screen gets its turn here.
    await new Promise((resolve) => setTimeout(resolve));
  }
}

/** Gives `undefined` if the person cancels. Any type may be picked, since phones disagree on a file's type. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // iOS always makes a copy of its own in a temporary folder, so that one is moved to where the wipe finds it.
  const isIos = Platform.OS === 'ios';
  const asset = (await getDocumentAsync({ copyToCacheDirectory: !isIos })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  if (isIos) {
    pickedFolder().create({ idempotent: true });
    await file.move(pickedFolder(), { overwrite: true });
  }
  return { name: asset.name, size: file.size, bytes: () => file.bytes(), chunks: () => readChunks(file) };
}

async function fill(file: File, { chunks, verify }: FileToSave): Promise<void> {
  try {
    for await (const chunk of chunks) appendToFile(file, chunk);
    await verify?.({ size: file.size, chunks: () => readChunks(file) });
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** Resolves when the share sheet closes. Neither phone says whether the file was kept. */
async function share(content: FileToSave): Promise<SaveOutcome> {
  const file = new File(exportsFolder(), content.name);
  file.create({ intermediates: true, overwrite: true });
  await fill(file, content);
  // The file stays afterwards, because the receiving app may read it once the sheet has closed.
  await shareAsync(file.uri, { mimeType: content.mimeType });
  return 'offered';
}

/** Asks whether the file goes to a folder or to the share sheet. */
export async function saveFile(content: FileToSave): Promise<SaveOutcome> {
  const destination = await chooseDestination(content.name);
  if (!destination) return 'cancelled';
  if (destination === 'share') return share(content);
  await fill(createInFolder(destination, content.name, content.mimeType), content);
  showToast(t('backup.destination.saved'));
  return 'kept';
}

export async function wipeFiles(): Promise<void> {
  for (const folder of foldersWithCopies()) if (folder.exists) folder.delete();
}

export async function filesAreWiped(): Promise<boolean> {
  return foldersWithCopies().every((folder) => !folder.exists);
}
