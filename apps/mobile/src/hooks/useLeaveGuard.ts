import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { t } from '@hei/shared';
import { warnBeforeUnload } from '../platform/unload';
import { useConfirm } from './useConfirm';

/** Asks before the screen is left. To leave after a save, render with `false` first and navigate in an effect. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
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
}
