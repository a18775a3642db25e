import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HEADER_SEARCH_ROWS,
  IMPORT_FIELDS,
  importFieldLabel,
  type ColumnUse,
  type ImportChoices,
  type Layout,
} from '@hei/register';
import { compareNames } from '@hei/shared';
import { Button, Card, Columns, DropdownField, Text } from '../../components';
import { excerpt, fileColumns, withColumn } from './file-columns';

const FIELD_OPTIONS = IMPORT_FIELDS.map((value) => ({ value, label: importFieldLabel(value) })).sort((a, b) =>
  compareNames(a.label, b.label),
);

interface Props {
  layout: Layout;
  choices: ImportChoices;
  disabled: boolean;
  onChoose(choices: ImportChoices): void;
}

export function ColumnsCard({ layout, choices, disabled, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { sheet, headerRow } = layout;
  const columns = choices.columns ?? layout.columns;
  const shown = fileColumns(layout);
  const headingsOf = (use: ColumnUse): string[] =>
    shown.filter(({ index }) => columns[index] === use).map(({ heading }) => `“${heading}”`);
  const [custom, unused] = [headingsOf('custom'), headingsOf(undefined)];

  return (
    <Card
      title={t('importScreen.columns')}
      action={
        <Button
          variant="plain"
          label={t(isOpen ? 'importScreen.hideColumns' : 'importScreen.checkColumns')}
          onPress={() => setOpen(!isOpen)}
          testID="import-columns"
        />
      }
    >
      <Text tone="secondary" testID="import-columns-summary">
        {t('importScreen.columnsUsed', { used: shown.length - unused.length, count: shown.length })}
        {layout.isRemembered && ` ${t('importScreen.columnsRemembered')}`}
        {custom.length > 0 && ` ${t('importScreen.columnsCustom', { names: custom.join(', ') })}`}
        {unused.length > 0 && ` ${t('importScreen.columnsUnused', { names: unused.join(', ') })}`}
      </Text>
      {isOpen && (
        <>
          <DropdownField
            label={t('importScreen.headerRow')}
            value={headerRow}
            disabled={disabled}
            options={sheet.rows.slice(0, HEADER_SEARCH_ROWS).map((cells, index) => ({
              value: index + 1,
              label: `${t('importScreen.row', { row: index + 1 })}: ${excerpt(cells.filter(Boolean).join(', '))}`,
            }))}
            onChange={(row) => onChoose({ answers: choices.answers, headerRow: row })}
            testID="import-header-row"
          />
          <Columns>
            {shown.map(({ heading, index, example }) => (
              <DropdownField<ColumnUse | 'unused'>
                key={index}
                label={heading}
                hint={example && t('importScreen.example', { text: excerpt(example) })}
                value={columns[index] ?? 'unused'}
                disabled={disabled}
                options={[
                  { value: 'custom', label: t('importScreen.asCustom') },
                  { value: 'unused', label: t('importScreen.notImported') },
                  ...FIELD_OPTIONS,
                ]}
                onChange={(field) =>
                  onChoose(withColumn(choices, layout, index, field === 'unused' ? undefined : field))
                }
                testID={`import-column-${index}`}
              />
            ))}
          </Columns>
        </>
      )}
    </Card>
  );
}
