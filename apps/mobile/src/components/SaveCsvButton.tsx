import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OnProgress, Register } from '@hei/register';
import { useCommand } from '../hooks/useCommand';
import { saveFile } from '../platform/files';
import { Button } from './Button';
import { Stack } from './Layout';
import { ProgressBar } from './ProgressBar';

interface Props {
  label: string;
  /** Without its extension. */
  fileName: string;
  csv(register: Register, onProgress: OnProgress): AsyncIterable<string>;
  variant?: 'filled' | 'outlined';
  disabled?: boolean;
  testID: string;
}

/** Opens the share sheet on a phone, and downloads on a desktop. */
export function SaveCsvButton({ fileName, csv, variant = 'outlined', ...button }: Props): ReactElement {
  const { t } = useTranslation();
  const { run, pending } = useCommand();
  const [done, setDone] = useState(0);

  const save = (): unknown =>
    run((register) => {
      setDone(0);
      return saveFile({ name: `${fileName}.csv`, mimeType: 'text/csv', chunks: csv(register, setDone) });
    });

  return (
    <Stack gap="sm">
      {pending && done > 0 && done < 1 && <ProgressBar label={t('reports.writing')} done={done} total={1} />}
      <Button {...button} variant={variant} icon="download-outline" busy={pending} onPress={save} />
    </Stack>
  );
}
