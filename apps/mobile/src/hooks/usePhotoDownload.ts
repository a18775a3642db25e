import { useContext } from 'react';
import { SyncContext } from '../providers/SyncProvider';

/** Fetches a photo that another device took into the photo store. Outside Synchronised mode there is none to fetch. */
export function usePhotoDownload(): ((hash: string) => Promise<void>) | undefined {
  return useContext(SyncContext)?.loop.fetchPhoto;
}
