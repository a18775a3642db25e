import { formatInstant, t } from '@hei/shared';
import type { Register } from '../../register';
import { countConflicts, countUnsent } from '../../sync/counts';
import { readSyncProgress } from '../../sync/sync-state';

const OLD_SYNC_MS = 24 * 60 * 60 * 1000;

/** Why a pack made on this device now might not be the whole story. */
export async function listPackWarnings(register: Register): Promise<string[]> {
  const { pending, photos, rejected, drafts } = await countUnsent(register);
  const counts = { unsent: pending + photos, rejected, drafts, ...(await countConflicts(register)) };
  const warnings: string[] = (['unsent', 'rejected', 'conflicts', 'drafts'] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`auditPack.incomplete.${kind}`, { count: counts[kind] }));
  if (!register.keepsChangeLog) return warnings;

  const { lastSyncAt, catchingUp } = await register.read(({ db }) => readSyncProgress(db));
  if (catchingUp || !lastSyncAt) warnings.push(t('auditPack.incomplete.catchingUp'));
  if (lastSyncAt && Math.abs(register.clock() - Date.parse(lastSyncAt)) > OLD_SYNC_MS)
    warnings.push(t('auditPack.incomplete.oldSync', { at: formatInstant(lastSyncAt) }));
  return warnings;
}
