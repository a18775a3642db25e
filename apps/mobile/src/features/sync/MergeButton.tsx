import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeDuplicates, type Mergeable } from '@hei/register';
import { Button } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { showToast } from '../../platform/toast';

interface Props {
  entity: Mergeable;
  keptId: string;
  name: string;
  /** Of all the duplicates, the kept one included. */
  ids: string[];
}

/** Keeps one of several duplicates, and merges the others into it. */
export function MergeButton({ entity, keptId, name, ids }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, pending } = useCommand();
  const [saved, setSaved] = useState(0);

  async function merge(): Promise<void> {
    const agreed = await confirm({
      title: t('conflicts.merge.title', { name }),
      message: `${t(`conflicts.merge.effect.${entity}`)}\n\n${t('conflicts.merge.rule')}`,
      confirmLabel: t('conflicts.merge.confirm'),
    });
    if (!agreed) return;
    setSaved(0);
    const { ok } = await run((register, options) =>
      mergeDuplicates(register, entity, keptId, ids, { ...options, onProgress: setSaved }),
    );
    if (ok) showToast(t('conflicts.merge.done', { name }));
  }

  return (
    <Button
      variant="outlined"
      icon="git-merge-outline"
      needs="settle-conflict"
      label={
        pending ? t('conflicts.merge.progress', { number: saved.toLocaleString('en') }) : t('conflicts.merge.action')
      }
      busy={pending}
      testID="merge-duplicates"
      onPress={() => void merge()}
    />
  );
}
