import { useCameraPermissions, type CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { JPEG_QUALITY, shrunkSize, type Size } from './photo-size';

export { CameraView } from 'expo-camera';

interface CameraAccess {
  isDenied: boolean;
  /** Asks if the system still allows that, and says whether the camera may be used. */
  request(): Promise<boolean>;
  /** After a refusal: asks again, or opens the system's settings once it no longer asks. */
  reconsider(): Promise<unknown>;
}

export function useCameraAccess(): CameraAccess {
  const [permission, ask, refresh] = useCameraPermissions();
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refresh());
    return () => subscription.remove();
  }, [refresh]);

  const request = useCallback(async () => {
    const { granted } = await ask();
    setWasRefused(!granted);
    return granted;
  }, [ask]);

  return {
    // Android also reports an expired "only this time" as denied, and then it will ask again.
    isDenied: permission?.status === 'denied' && (wasRefused || !permission.canAskAgain),
    request,
    reconsider: () => (permission?.canAskAgain ? request() : Linking.openSettings()),
  };
}

async function shrink(uri: string, size: Size): Promise<File> {
  // Only the width is given, so the shape is kept whichever way up the size was reported.
  const context = ImageManipulator.manipulate(uri).resize({ width: shrunkSize(size).width });
  const image = await context.renderAsync();
  try {
    return new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
  } finally {
    image.release();
    context.release();
  }
}

/** Gives a shrunk JPEG, and leaves nothing in the cache, which the system may empty at any time. */
export async function shrinkAndDelete(picture: Size & { uri: string }): Promise<Uint8Array> {
  const copies = [new File(picture.uri)];
  try {
    const shrunk = await shrink(picture.uri, picture);
    copies.push(shrunk);
    return await shrunk.bytes();
  } finally {
    for (const copy of copies) copy.delete();
  }
}

export async function takePhoto(camera: CameraView): Promise<Uint8Array> {
  return shrinkAndDelete(await camera.takePictureAsync({ quality: 0.9 }));
}
