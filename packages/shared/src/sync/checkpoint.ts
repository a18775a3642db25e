import type { Checkpoint, CheckpointRefusal } from '../api/sync.types';
import { t } from '../i18n';

/** Refuses a device whose last sync was with another register, or with history that this backend lacks. */
export function checkpointRefusal(
  checkpoint: Checkpoint,
  backend: { registerId: string; knowsToken: boolean },
): { code: CheckpointRefusal; message: string } | undefined {
  if (checkpoint.registerId && checkpoint.registerId !== backend.registerId) {
    return { code: 'different-register', message: t('changes.differentRegister') };
  }
  return checkpoint.token && !backend.knowsToken ? { code: 'restored', message: t('changes.restored') } : undefined;
}
