import { t } from '@hei/shared';
import type { Erasable } from '../platform/erasable.types';
import { SECRET_NAMES, type SecretStore } from '../platform/secrets.types';
import type { ModePlatform, WipeProgress } from './mode.types';
import { settleWithin } from './settle-within';

/** A reset and Sign out must work with no signal, so the backend gets this long and no more. */
const REVOKE_LIMIT_MS = 5_000;

function allSecrets(store: SecretStore): Erasable {
  return {
    async erase() {
      for (const name of SECRET_NAMES) await store.remove(name);
    },
    exists: async () => (await Promise.all(SECRET_NAMES.map(store.get))).some((value) => value !== undefined),
  };
}

/** Deletes can fail without a word, as in the iOS keychain, so each is read back. */
async function eraseAndCheck(name: string, store: Erasable): Promise<void> {
  await store.erase();
  if (await store.exists()) throw new Error(t('reset.stillThere', { name }));
}

/** A keychain outlives the app that filled it. */
export function eraseSecrets(store: SecretStore): Promise<void> {
  return eraseAndCheck(t('reset.stores.secrets'), allSecrets(store));
}

export async function endSignIn(platform: ModePlatform): Promise<void> {
  await settleWithin(REVOKE_LIMIT_MS, platform.revokeSignIn());
  await platform.secrets.remove('signIn');
}

/** Safe to repeat from any point. The flags hold the order to wipe, so they go last. */
export async function wipe(platform: ModePlatform, report: (progress: WipeProgress) => void): Promise<void> {
  const stores: [string, Erasable][] = [
    [t('reset.stores.database'), platform.databaseFile],
    ...Object.entries(platform.stores),
    [t('reset.stores.secrets'), allSecrets(platform.secrets)],
    [t('reset.stores.flags'), platform.flags],
  ];
  const total = stores.length + 1;
  report({ label: t('reset.steps.signingOut'), done: 0, total });
  await settleWithin(REVOKE_LIMIT_MS, platform.revokeSignIn());
  for (const [index, [name, store]] of stores.entries()) {
    report({ label: t('reset.steps.erasing', { name }), done: index + 1, total });
    await eraseAndCheck(name, store);
  }
}
