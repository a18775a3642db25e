import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { appendToFile } from './append-to-file';
import { CHUNK_BYTES, type FileToSave, type PickedFile } from './files.types';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');
/** Named by expo-document-picker. */
const pickedFolder = (): Directory => new Directory(Paths.cache, 'DocumentPicker');
const foldersWithCopies = (): Directory[] => [exportsFolder(), pickedFolder()];

async function* readChunks(file: File): AsyncIterable<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let chunk = handle.readBytes(CHUNK_BYTES); chunk.length > 0; chunk = handle.readBytes(CHUNK_BYTES)) {
      yield chunk;
      // These reads are synchronous, so the screen gets its turn here.
      await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    handle.close();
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

/** Resolves when the share sheet closes. Neither phone says whether the file was kept. */
export async function saveFile({ name, mimeType, chunks }: FileToSave): Promise<void> {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  try {
    for await (const chunk of chunks) appendToFile(file, chunk);
  } catch (error) {
    file.delete();
    throw error;
  }
  // The file stays afterwards, because the receiving app may read it once the sheet has closed.
  await shareAsync(file.uri, { mimeType });
}

export async function wipeFiles(): Promise<void> {
  for (const folder of foldersWithCopies()) if (folder.exists) folder.delete();
}

export async function filesAreWiped(): Promise<boolean> {
  return foldersWithCopies().every((folder) => !folder.exists);
}
