import { pickPicture, shrinkPicture } from './picture-file';

export async function pickJpeg(): Promise<Uint8Array | undefined> {
  const file = await pickPicture();
  return file && shrinkPicture(file);
}
