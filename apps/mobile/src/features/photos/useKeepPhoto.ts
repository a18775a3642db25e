import { addLoosePhoto } from '@hei/register';
import { useCallback } from 'react';
import { useCommand } from '../../hooks/useCommand';
import { photoStore } from '../../platform/photos';

type Keep = (getJpeg: () => Promise<Uint8Array | undefined>) => Promise<string | undefined>;

/** Stores a photo and gives its hash. A failure is shown in a dialog. */
export function useKeepPhoto(): { keep: Keep; pending: boolean } {
  const { run, pending } = useCommand();
  const keep = useCallback<Keep>(
    async (getJpeg) => {
      const outcome = await run(async (register) => {
        const jpeg = await getJpeg();
        return jpeg && addLoosePhoto(register, photoStore, jpeg);
      });
      return outcome.ok ? outcome.value : undefined;
    },
    [run],
  );
  return { keep, pending };
}
