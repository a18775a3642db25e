import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HEADER_SEARCH_ROWS, IMPORT_FIELDS, type ImportChoices, type ImportField, type Layout } from '@hei/register';
import { Button, Card, Columns, DropdownField, Text } from '../../components';

const MOST_COLUMNS_SHOWN = 200;
const ROWS_SEARCHED_FOR_AN_EXAMPLE = 20;
const EXCERPT_LENGTH = 40;

interface Props {
  layout: Layout;
  choices: ImportChoices;
  /** A question may be settled here. */
  startsOpen: boolean;
  disabled: boolean;
  onChoose(choices: ImportChoices): void;
}

const excerpt = (text: string): string => (text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text);

export function ColumnsCard({ layout, choices, startsOpen, disabled, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(startsOpen);
  const { sheet, headerRow, headers } = layout;
  const columns = choices.columns ?? layout.columns;
  const firstRows = sheet.rows.slice(headerRow, headerRow + ROWS_SEARCHED_FOR_AN_EXAMPLE);
  const shown = headers
    .slice(0, MOST_COLUMNS_SHOWN)
    .map((heading, index) => ({ heading, index, example: firstRows.find((cells) => cells[index]?.trim())?.[index] }))
    .filter(({ heading, example }) => heading || example)
    .map((column) => ({
      ...column,
      heading: excerpt(column.heading) || t('importScreen.unnamedColumn', { number: column.index + 1 }),
    }));
  const unused = shown.filter(({ index }) => !columns[index]).map(({ heading }) => heading);

  function assign(index: number, field: ImportField | undefined): void {
    onChoose({
      ...choices,
      columns: columns.map((other, at) => (at === index ? field : other === field ? undefined : other)),
    });
  }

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
              <DropdownField<ImportField | 'unused'>
                key={index}
                label={heading}
                hint={example && t('importScreen.example', { text: excerpt(example) })}
                value={columns[index] ?? 'unused'}
                disabled={disabled}
                options={[
                  { value: 'unused', label: t('importScreen.notImported') },
                  ...IMPORT_FIELDS.map((field) => ({ value: field, label: t(`importing.field.${field}`) })),
                ]}
                onChange={(field) => assign(index, field === 'unused' ? undefined : field)}
                testID={`import-column-${index}`}
              />
            ))}
          </Columns>
        </>
      )}
    </Card>
  );
}
