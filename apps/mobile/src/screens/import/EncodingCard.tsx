import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sheet } from '@hei/register';
import { Card, DropdownField, Text } from '../../components';
import { excerpt } from './file-columns';

const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1257',
  'windows-1254',
  'windows-1251',
  'windows-1253',
  'windows-1256',
  'gb18030',
  'shift_jis',
] as const;
const EXAMPLES = 3;

function accentedCells({ rows }: Sheet): string[] {
  const found = new Set<string>();
  for (const cells of rows) {
    for (const cell of cells) if (/\P{ASCII}/u.test(cell)) found.add(`“${excerpt(cell.trim())}”`);
    if (found.size >= EXAMPLES) break;
  }
  return [...found].slice(0, EXAMPLES);
}

interface Props {
  sheet: Sheet;
  /** The one that the person chose, if any. */
  encoding: string | undefined;
  disabled: boolean;
  onChoose(encoding: string | undefined): void;
}

/** A text file does not say how its accents are stored, so the person sees how they were read. */
export function EncodingCard({ sheet, encoding, disabled, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const examples = useMemo(() => (sheet.encoding ? accentedCells(sheet) : []), [sheet]);
  if (examples.length === 0) return null;
  return (
    <Card title={t('importScreen.encoding.title')}>
      <Text tone="secondary" testID="import-accents">
        {t('importScreen.encoding.message', { examples: examples.join(', ') })}
      </Text>
      <DropdownField<string>
        label={t('importScreen.encoding.label')}
        value={encoding ?? ''}
        options={[
          { value: '', label: t('importScreen.encoding.detected') },
          ...ENCODINGS.map((value) => ({ value, label: t(`importScreen.encoding.name.${value}`) })),
        ]}
        disabled={disabled}
        onChange={(value) => onChoose(value || undefined)}
        testID="import-encoding"
      />
    </Card>
  );
}
