import { t } from '@hei/shared';
import type { AppConfig } from '../platform/flags';
import type { ModePlatform } from './mode.types';

async function configFromSecrets({ secrets, recoveryStore, signedInTo }: ModePlatform): Promise<AppConfig> {
  if ((await secrets.get('pin')) || (await recoveryStore.exists())) return { mode: 'single' };
  const backendUrl = await signedInTo();
  if (!backendUrl) throw new Error(t('modes.flagsLost'));
  return { mode: 'sync', backendUrl };
}

/**
 * For a launch that finds no flags. Every set-up records itself first, so a database here is someone's register, which
 * may hold the only copy of their work. Gives `undefined` if there is none.
 */
export async function recoverConfig(platform: ModePlatform): Promise<AppConfig | undefined> {
  if (!(await platform.databaseFile.exists())) return undefined;
  const config = await configFromSecrets(platform);
  await platform.flags.write(config);
  return config;
}
