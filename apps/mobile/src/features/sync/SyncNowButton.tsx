import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnsent } from '@hei/register';
import { Button } from '../../components';
import { useRegister } from '../../hooks/useRegister';
import { useSync } from '../../hooks/useSync';
import { showToast } from '../../platform/toast';
import { outcomeText } from './sync-notice';

/** For Synchronised mode only. It says how the attempt ended. */
export function SyncNowButton({ variant }: { variant?: 'pill' | 'outlined' }): ReactElement {
  const { t } = useTranslation();
  const { loop } = useSync();
  const register = useRegister();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => outcomeText(await loop.syncNow(), await countUnsent(register)),
    onSuccess: (text) => showToast(text),
  });
  return (
    <Button variant={variant} icon="sync" label={t('sync.now')} busy={isPending} testID="sync-now" onPress={mutate} />
  );
}
