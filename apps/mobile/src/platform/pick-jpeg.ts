import { refuse, t } from '@hei/shared';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Image } from 'react-native';
import { shrinkAndDelete } from './camera';

/**
 * A picture from the device's files, as a shrunk JPEG. Gives `undefined` if the person cancels. A phone is offered
 * only JPEGs, since it would turn another picture's transparency black.
 */
export async function pickJpeg(): Promise<Uint8Array | undefined> {
  const asset = (await getDocumentAsync({ type: 'image/jpeg' })).assets?.[0];
  if (!asset) return undefined;
  const size = await Image.getSize(asset.uri).catch(() => {
    new File(asset.uri).delete();
    return refuse('bad-photo', t('photos.notAPicture', { name: asset.name }));
  });
  return shrinkAndDelete({ uri: asset.uri, ...size });
}
