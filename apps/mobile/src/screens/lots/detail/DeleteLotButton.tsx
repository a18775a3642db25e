import { deleteLot } from '@hei/register';
import type { Lot } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommand } from '../../../hooks/useCommand';
import { useConfirm } from '../../../hooks/useConfirm';
import { showToast } from '../../../platform/toast';

export function DeleteLotButton({ lot, hasOpenCycle }: { lot: Lot; hasOpenCycle: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const command = useCommand();

  async function remove(): Promise<void> {
    // With no action to confirm, the dialog only informs.
    const agreed = await confirm(
      hasOpenCycle
        ? { title: t('lots.detail.cannotDelete'), message: t('lots.detail.cannotDeleteWhy') }
        : {
            title: t('lots.detail.deleteTitle', { name: lot.name }),
            message: t('lots.detail.deleteMessage'),
            confirmLabel: t('common.delete'),
            destructive: true,
          },
    );
    if (!agreed || !(await command.run((register, options) => deleteLot(register, lot.id, options))).ok) return;
    showToast(t('lots.detail.deletedToast'));
    navigation.goBack();
  }

  return (
    <Button
      variant="outlined"
      tone="fail"
      icon="trash-outline"
      label={t('lots.detail.delete')}
      busy={command.pending}
      needs="delete"
      testID="delete-lot"
      onPress={remove}
    />
  );
}
