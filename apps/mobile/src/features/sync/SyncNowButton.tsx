import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useSync } from '../../hooks/useSync';
import { showToast } from '../../platform/toast';

/** For Synchronised mode only. It says how the attempt ended. */
export function SyncNowButton({ variant }: { variant?: 'pill' | 'outlined' }): ReactElement {
  const { t } = useTranslation();
  const { loop } = useSync();
  const { mutate, isPending } = useMutation({
    mutationFn: () => loop.syncNow(),
    onSuccess: ({ problem }) => showToast(problem?.message ?? t('sync.synced')),
  });
  return (
    <Button variant={variant} icon="sync" label={t('sync.now')} busy={isPending} testID="sync-now" onPress={mutate} />
  );
}
