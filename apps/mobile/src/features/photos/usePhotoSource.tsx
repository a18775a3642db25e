import { useCallback, useState } from 'react';
import { useCameraAccess } from '../../platform/camera';
import { CameraSheet } from './CameraSheet';
import type { PhotoSource } from './photo-source.types';
import { useKeepPhoto } from './useKeepPhoto';

export function usePhotoSource(): PhotoSource {
  const { isDenied, request, reconsider } = useCameraAccess();
  const { keep, pending } = useKeepPhoto();
  const [shoot, setShoot] = useState<{ resolve(jpeg: Uint8Array | undefined): void }>();

  const capture = useCallback(
    (attach: (hash: string) => unknown) =>
      keep(async () => ((await request()) ? new Promise((resolve) => setShoot({ resolve })) : undefined), attach),
    [keep, request],
  );

  function finish(jpeg: Uint8Array | undefined): void {
    shoot?.resolve(jpeg);
    setShoot(undefined);
  }

  return {
    capture: isDenied ? undefined : capture,
    pending,
    reconsider: isDenied ? reconsider : undefined,
    overlay: shoot && <CameraSheet onFinish={finish} />,
  };
}
