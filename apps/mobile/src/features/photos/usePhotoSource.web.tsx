import { useCallback } from 'react';
import { pickPicture, shrinkPicture } from '../../platform/picture-file';
import type { PhotoSource } from './photo-source.types';
import { useKeepPhoto } from './useKeepPhoto';

export function usePhotoSource(): PhotoSource {
  const { keep, pending } = useKeepPhoto();
  const capture = useCallback(
    async (attach: (hash: string) => unknown) => {
      const file = await pickPicture();
      if (file) await keep(() => shrinkPicture(file), attach);
    },
    [keep],
  );
  return { capture, pending };
}
