import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { t } from '@hei/shared';
import { warnBeforeUnload } from '../platform/unload';
import { useConfirm } from './useConfirm';

/** Asks before the screen is left. To leave straight after a save, first call the function that it returns. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isReleased.current) return navigation.dispatch(data.action);
    const discard = await confirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.discard'),
      cancelLabel: t('common.leave.stay'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
  useEffect(() => (hasUnsavedChanges ? warnBeforeUnload() : undefined), [hasUnsavedChanges]);
  return () => void (isReleased.current = true);
}
