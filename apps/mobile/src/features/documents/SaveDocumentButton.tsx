import { useEffect, useState, type ReactElement } from 'react';
import type { DocumentJob, MadeFile, Register } from '@hei/register';
import { t } from '@hei/shared';
import { Button, Dialog, ProgressBar } from '../../components';
import { useAsk } from '../../hooks/useConfirm';
import { useJob } from '../../hooks/useJob';
import { saveFile } from '../../platform/files';

/** A file that is made sooner needs no dialog. */
const SHOW_PROGRESS_AFTER_MS = 700;

export interface SaveButtonProps {
  label?: string;
  variant?: 'filled' | 'outlined' | 'plain';
  disabled?: boolean;
  testID?: string;
}

function Progress({ done, onCancel }: { done: number; onCancel(): void }): ReactElement | null {
  const [isShown, setIsShown] = useState(false);
  const isMade = done >= 1;
  useEffect(() => {
    // The share sheet is opening by then, and a dialog must not open with it.
    if (isMade) return undefined;
    const timer = setTimeout(() => setIsShown(true), SHOW_PROGRESS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isMade]);
  if (!isShown) return null;
  const percent = Math.floor(done * 100);
  return (
    <Dialog
      title={t('documents.making')}
      testID="document-progress"
      onDismiss={onCancel}
      actions={<Button variant="outlined" label={t('common.cancel')} testID="document-cancel" onPress={onCancel} />}
    >
      <ProgressBar label={t('backup.percent', { percent })} done={percent} total={100} />
    </Dialog>
  );
}

async function* inOnePiece(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
  yield bytes;
}

/** Makes a file, with progress and Cancel, and then offers it. */
export function SaveDocumentButton({
  make,
  label = t('documents.save'),
  variant = 'outlined',
  ...button
}: SaveButtonProps & { make(register: Register, job: DocumentJob): Promise<MadeFile> }): ReactElement {
  const ask = useAsk();
  const {
    run,
    cancel,
    pending,
    progress = 0,
    problems: [problem],
  } = useJob<number>();
  useEffect(() => {
    if (problem) void ask({ title: t('documents.failed'), message: problem.message });
  }, [problem, ask]);

  const save = (): unknown =>
    run(async (register, job) => {
      const { bytes, ...file } = await make(register, job);
      await saveFile({ ...file, chunks: inOnePiece(bytes) });
    });

  return (
    <>
      <Button {...button} label={label} variant={variant} icon="download-outline" busy={pending} onPress={save} />
      {pending && <Progress done={progress} onCancel={cancel} />}
    </>
  );
}
