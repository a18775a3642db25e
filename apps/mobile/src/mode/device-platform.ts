import { getRandomValues } from 'expo-crypto';
import { loadSamplePlant, removeAbandonedPhotos, undoUnfinishedRestore } from '@hei/register';
import { t } from '@hei/shared';
import { caches } from '../platform/caches';
import { databaseFile } from '../platform/database';
import { filesAreWiped, wipeFiles } from '../platform/files';
import { flagStore, strayFlags } from '../platform/flags';
import { photoStore } from '../platform/photos';
import { recoveryStore } from '../platform/recovery-store';
import { secretStore } from '../platform/secrets';
import { slowHash } from '../platform/slow-hash';
import { readSignIn, revokeSignIn } from '../sign-in/token-store';
import type { ModePlatform } from './mode.types';
import { orderedIds } from './ordered-ids';

const randomBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count));

export const devicePlatform: ModePlatform = {
  databaseFile,
  flags: flagStore,
  secrets: secretStore,
  recoveryStore,
  slowHash,
  stores: {
    [t('reset.stores.photos')]: { erase: () => photoStore.wipe(), exists: async () => (await photoStore.count()) > 0 },
    [t('reset.stores.files')]: { erase: wipeFiles, exists: async () => !(await filesAreWiped()) },
    [t('reset.stores.recoveryCode')]: recoveryStore,
    [t('reset.stores.caches')]: caches,
    [t('reset.stores.flags')]: strayFlags,
  },
  signedInTo: async () => (await readSignIn(secretStore))?.backendUrl,
  revokeSignIn: () => readSignIn(secretStore).then(revokeSignIn),
  loadSample: loadSamplePlant,
  async recover(register) {
    await undoUnfinishedRestore(register, photoStore);
    await removeAbandonedPhotos(register, photoStore);
  },
  clock: () => Date.now(),
  newId: orderedIds(Date.now(), randomBytes),
  randomBytes,
};
