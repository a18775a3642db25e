import { addLoosePhoto } from '@hei/register';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useCommand } from '../../hooks/useCommand';
import { photoStore } from '../../platform/photos';
import { warnBeforeUnload } from '../../platform/unload';

type Keep = (getJpeg: () => Promise<Uint8Array | undefined>, attach: (hash: string) => unknown) => Promise<void>;

/** Puts off Back until the work is done. */
function useLeaveAfter(isWorking: boolean): void {
  const navigation = useNavigation();
  const waiting = useRef<NavigationAction>(undefined);
  // A copy, since the navigator marks the original as having passed this screen's guards, and the others must still ask.
  usePreventRemove(isWorking, ({ data: { action } }) => {
    waiting.current = { type: action.type, payload: action.payload, source: action.source, target: action.target };
  });
  useEffect(() => {
    if (isWorking) return warnBeforeUnload();
    const action = waiting.current;
    waiting.current = undefined;
    // After the screen's own effects, which save or guard the new photo.
    if (action) setTimeout(() => navigation.dispatch(action));
    return undefined;
  }, [isWorking, navigation]);
}

/** Stores a photo and attaches it, before the screen can be left. A failure is shown in a dialog. */
export function useKeepPhoto(): { keep: Keep; pending: boolean } {
  const { run, pending } = useCommand();
  useLeaveAfter(pending);
  const keep = useCallback<Keep>(
    async (getJpeg, attach) => {
      await run(async (register) => {
        const jpeg = await getJpeg();
        if (jpeg) await attach(await addLoosePhoto(register, photoStore, jpeg));
      });
    },
    [run],
  );
  return { keep, pending };
}
