import { Refusal, t } from '@hei/shared';
import { getDocumentAsync } from 'expo-document-picker';
import { JPEG_QUALITY, shrunkSize } from './photo-size';

const MAX_MEGABYTES = 50;

function refusal(message: string): Refusal {
  return new Refusal([{ code: 'bad-photo', message }]);
}

/** A browser attaches a file in place of using the camera. Gives `undefined` if the person cancels. */
export async function pickPicture(): Promise<File | undefined> {
  const asset = (await getDocumentAsync({ type: 'image/*', base64: false })).assets?.[0];
  if (asset) URL.revokeObjectURL(asset.uri);
  return asset?.file;
}

/** Gives a JPEG. The image manipulator is not used here, since on the web it resizes pixel by pixel in script. */
export async function shrinkPicture(file: File): Promise<Uint8Array> {
  if (file.size > MAX_MEGABYTES * 2 ** 20) throw refusal(t('photos.tooLarge', { max: MAX_MEGABYTES }));
  const image = await createImageBitmap(file).catch(() => {
    throw refusal(t('photos.notAPicture', { name: file.name }));
  });
  const { width, height } = shrunkSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // A JPEG shows transparency as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
