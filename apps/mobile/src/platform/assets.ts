import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A file that is bundled with the app. Android keeps it inside the package, so it is first copied out. */
export async function readAsset(module: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
