import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { t } from '@hei/shared';
import { warnBeforeUnload } from '../platform/unload';
import { useConfirm, type Question } from './useConfirm';

/** Asks whether what was typed may be thrown away. */
export const discardQuestion = (): Question => ({
  title: t('common.leave.title'),
  message: t('common.leave.message'),
  confirmLabel: t('common.leave.discard'),
  cancelLabel: t('common.leave.stay'),
  destructive: true,
});

/** Asks before the screen is left. To leave straight after a save, first call the function that it returns. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isReleased.current) return navigation.dispatch(data.action);
    if (await confirm(discardQuestion())) navigation.dispatch(data.action);
  });
  useEffect(() => (hasUnsavedChanges ? warnBeforeUnload() : undefined), [hasUnsavedChanges]);
  return () => void (isReleased.current = true);
}

/** Gives what a form's dialog does on Cancel, Escape and Android's Back: it asks first if work would be lost. */
export function useGuardedDismiss(
  { pending, hasUnsavedChanges }: { pending: boolean; hasUnsavedChanges: boolean },
  onDismiss: () => void,
): () => Promise<void> {
  const confirm = useConfirm();
  return async () => {
    if (!pending && (!hasUnsavedChanges || (await confirm(discardQuestion())))) onDismiss();
  };
}
