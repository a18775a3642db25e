import { t } from '@hei/shared';
import { forgetAddress } from './address';
import type { Erasable } from './erasable.types';

/** The service worker's cache stays: it holds the app itself, and nothing of the user's. */
export const caches: Erasable = {
  async erase() {
    sessionStorage.clear();
    // Or the next mode would open at the App Reset address.
    forgetAddress();
    document.title = t('common.appName');
  },
  exists: async () => sessionStorage.length > 0,
};
