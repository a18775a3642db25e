import type { Mark, MarkRefusal } from '../api/sync.types';
import { t } from '../i18n';

/** Why a backend must not serve a device that remembers this of it. */
export function markRefusal(
  mark: Mark,
  backend: { registerId: string; knowsToken: boolean },
): { code: MarkRefusal; message: string } | undefined {
  if (mark.registerId && mark.registerId !== backend.registerId) {
    return { code: 'different-register', message: t('changes.differentRegister') };
  }
  return mark.token && !backend.knowsToken ? { code: 'restored', message: t('changes.restored') } : undefined;
}
