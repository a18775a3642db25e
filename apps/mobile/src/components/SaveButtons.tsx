import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TABLE_MIME_TYPES,
  tableFile,
  type ExportTable,
  type OnProgress,
  type Register,
  type TableFormat,
} from '@hei/register';
import { useCommand } from '../hooks/useCommand';
import { saveFile } from '../platform/files';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { ProgressBar } from './ProgressBar';

type Source<Content> = (register: Register, onProgress: OnProgress) => Content;

interface Props {
  /** Without its extension. */
  fileName: string;
  variant?: 'filled' | 'outlined' | 'plain';
  disabled?: boolean;
  testID: string;
}

interface FileProps extends Props {
  label: string;
  format: TableFormat;
  chunks: Source<AsyncIterable<string | Uint8Array>>;
}

/** Opens the share sheet on a phone, and downloads on a desktop. */
function SaveFileButton({ fileName, format, chunks, variant = 'outlined', ...button }: FileProps): ReactElement {
  const { t } = useTranslation();
  const { run, pending } = useCommand();
  const [done, setDone] = useState(0);

  const save = (): unknown =>
    run((register) => {
      setDone(0);
      return saveFile({
        name: `${fileName}.${format}`,
        mimeType: TABLE_MIME_TYPES[format],
        chunks: chunks(register, setDone),
      });
    });

  return (
    <Stack gap="sm">
      {pending && done > 0 && done < 1 && <ProgressBar label={t('reports.writing')} done={done} total={1} />}
      <Button {...button} variant={variant} icon="download-outline" busy={pending} onPress={save} />
    </Stack>
  );
}

export function SaveCsvButton({
  csv,
  ...props
}: Props & { label: string; csv: Source<AsyncIterable<string>> }): ReactElement {
  return <SaveFileButton {...props} format="csv" chunks={csv} />;
}

/** One button for each format. The CSV's has the `testID`, and the workbook's adds `-xlsx` to it. */
export function SaveTableButtons<Item>({
  table,
  labels,
  testID,
  ...props
}: Props & {
  table: Source<ExportTable<Item> | Promise<ExportTable<Item>>>;
  labels?: Record<TableFormat, string>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      {(['xlsx', 'csv'] as const).map((format) => (
        <SaveFileButton
          {...props}
          key={format}
          format={format}
          label={labels?.[format] ?? t(`reports.exportAs.${format}`)}
          testID={format === 'csv' ? testID : `${testID}-${format}`}
          chunks={async function* (register, onProgress) {
            yield* tableFile(await table(register, onProgress), format);
          }}
        />
      ))}
    </Row>
  );
}
