import type { PhotoStore } from '@hei/register';

export interface DevicePhotoStore extends PhotoStore {
  /** For an Image. It holds only while the app runs, so it is never stored. Undefined if the photo is not here. */
  displayUri(hash: string): Promise<string | undefined>;
  count(): Promise<number>;
  wipe(): Promise<void>;
}
