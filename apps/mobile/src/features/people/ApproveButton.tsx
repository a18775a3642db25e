import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { approveChanges } from '@hei/register';
import { Button } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';

/** Sends another person's rejected work on this person's authority: one change, or with no id, all `count` of them. */
export function ApproveButton({ changeId, count = 1 }: { changeId?: string; count?: number }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, pending } = useCommand();
  const label = t('roles.approve.action', { count });

  async function approve(): Promise<void> {
    const title = t('roles.approve.title', { count });
    const agreed = await confirm({ title, message: t('roles.approve.message'), confirmLabel: label });
    if (agreed) await run((register) => approveChanges(register, changeId));
  }

  return (
    <Button
      variant="outlined"
      icon="checkmark"
      label={label}
      busy={pending}
      needs="approve-work"
      testID={changeId ? 'approve-change' : 'approve-all'}
      onPress={() => void approve()}
    />
  );
}
