import { useState, type ReactElement } from 'react';
import { changeInBulk, previewBulkChange, type BulkChange, type BulkPreview, type CommitOptions } from '@hei/register';
import { MAX_NOTE_LENGTH, t } from '@hei/shared';
import { Button, Dialog, ProblemsCallout, ProgressBar, TextField } from '../../../components';
import { useCommand } from '../../../hooks/useCommand';
import { useGuardedDismiss } from '../../../hooks/useLeaveGuard';
import { showToast } from '../../../platform/toast';
import { BULK_FIELD_NAMES, BulkChangeFields } from './BulkChangeFields';
import { BulkEffect } from './BulkEffect';

/** What Apply saves is the change that was previewed, with the answers that were given for it. */
interface Previewed {
  change: BulkChange;
  answers: CommitOptions;
  preview: BulkPreview;
}

interface Props {
  ids: readonly string[];
  onCancel(): void;
  onDone(): void;
}

/** Asks for one change to many items, shows its effect, and then saves it. */
export function BulkChangeDialog({ ids, onCancel, onDone }: Props): ReactElement {
  const { run, pending, problems } = useCommand({ inline: true });
  const [change, setChange] = useState<BulkChange>({ kind: 'risk' });
  const [tried, setTried] = useState<BulkChange>();
  const [previewed, setPreviewed] = useState<Previewed>();
  const [reason, setReason] = useState<{ value: string; error?: string }>({ value: '' });
  const [done, onProgress] = useState(0);
  const asks = (code: string): boolean => !!previewed?.preview.questions.some((question) => question.code === code);
  const shownProblems = tried === change ? problems : [];

  const hasUnsavedChanges = Object.keys(change).some((name) => name !== 'kind') || reason.value !== '';
  const cancel = useGuardedDismiss({ pending, hasUnsavedChanges }, onCancel);

  function preview(): void {
    setTried(change);
    void run(async (register, answers) => {
      setPreviewed({
        change,
        answers,
        preview: await previewBulkChange(register, ids, change, { ...answers, onProgress }),
      });
    });
  }

  async function apply(chosen: Previewed): Promise<void> {
    const given = asks('needs-reason') ? reason.value.trim() : undefined;
    if (given === '') return setReason({ ...reason, error: t('validation.required') });
    const agreed = { ...chosen.answers, endCover: asks('ends-cover'), reason: given, onProgress };
    const outcome = await run((register, answers) =>
      changeInBulk(register, ids, chosen.change, { ...agreed, ...answers }),
    );
    if (!outcome.ok) return;
    showToast(t('bulkChange.done', { count: outcome.value }));
    onDone();
  }

  function goBack(): void {
    if (pending) return;
    if (previewed) setPreviewed(undefined);
    else void cancel();
  }

  return (
    <Dialog
      large
      title={t('bulkChange.title', { count: ids.length })}
      testID="bulk-dialog"
      onDismiss={goBack}
      actions={
        <>
          <Button
            variant="outlined"
            label={t(previewed ? 'common.back' : 'common.cancel')}
            disabled={pending}
            testID="bulk-back"
            onPress={goBack}
          />
          <Button
            label={t(previewed ? 'bulkChange.apply' : 'bulkChange.preview')}
            busy={pending}
            disabled={previewed?.preview.changed === 0}
            testID={previewed ? 'bulk-apply' : 'bulk-preview'}
            onPress={previewed ? () => void apply(previewed) : preview}
          />
        </>
      }
    >
      {pending && done > 0 && done < 1 && <ProgressBar label={t('bulkChange.working')} done={done} total={1} />}
      <ProblemsCallout
        title={t('common.notChanged')}
        problems={shownProblems.filter(({ field = '' }) => previewed || !BULK_FIELD_NAMES.includes(field))}
      />
      {previewed ? (
        <BulkEffect preview={previewed.preview} selected={ids.length} />
      ) : (
        <BulkChangeFields change={change} problems={shownProblems} onChange={setChange} />
      )}
      {asks('needs-reason') && (
        <TextField
          {...reason}
          label={t('reasons.label')}
          hint={t('reasons.hint')}
          maxLength={MAX_NOTE_LENGTH}
          onChange={(value) => setReason({ value })}
          testID="bulk-reason"
        />
      )}
    </Dialog>
  );
}
