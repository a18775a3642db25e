import { readSoundPhoto, type PdfSources } from '@hei/register';
import { Refusal } from '@hei/shared';
import { readAsset } from '../../platform/assets';
import { photoStore } from '../../platform/photos';
import { FONT_FILES } from '../../theme/font-files';

/** A photo that cannot be had does not stop the document, which marks its place. */
export async function pdfSources(download: ((hash: string) => Promise<void>) | undefined): Promise<PdfSources> {
  // With no signal, each photo would otherwise wait for its own timeout.
  let isReachable = true;
  return {
    fonts: {
      normal: await readAsset(FONT_FILES.Inter_400Regular),
      bold: await readAsset(FONT_FILES.Inter_600SemiBold),
    },
    async readPhoto(hash) {
      const held = await readSoundPhoto(photoStore, hash);
      if (held || !isReachable) return held;
      await download?.(hash).catch((error: unknown) => {
        isReachable = error instanceof Refusal && error.problems[0]?.code !== 'timeout';
      });
      return readSoundPhoto(photoStore, hash);
    },
  };
}
