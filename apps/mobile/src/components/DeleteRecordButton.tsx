import type { Register } from '@hei/register';
import { t } from '@hei/shared';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCommand } from '../hooks/useCommand';
import { useConfirm } from '../hooks/useConfirm';

interface Props {
  title: string;
  message: string;
  testID: string;
  onDelete(register: Register): Promise<void>;
}

/** Asks first, and leaves the screen once the record is deleted. */
export function DeleteRecordButton({ title, message, testID, onDelete }: Props): ReactElement {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { run } = useCommand();

  async function remove(): Promise<void> {
    const agreed = await confirm({ title, message, confirmLabel: t('common.delete'), destructive: true });
    if (agreed && (await run(onDelete)).ok) navigation.goBack();
  }

  return (
    <Button variant="plain" tone="fail" label={t('common.delete')} needs="delete" testID={testID} onPress={remove} />
  );
}
