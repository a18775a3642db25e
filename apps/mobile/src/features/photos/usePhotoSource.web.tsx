import { useCallback } from 'react';
import { pickPicture, shrinkPicture } from '../../platform/picture-file';
import type { PhotoSource } from './photo-source.types';
import { useKeepPhoto } from './useKeepPhoto';

export function usePhotoSource(): PhotoSource {
  const { keep, pending } = useKeepPhoto();
  const capture = useCallback(async () => {
    const file = await pickPicture();
    return file && keep(() => shrinkPicture(file));
  }, [keep]);
  return { capture, pending };
}
