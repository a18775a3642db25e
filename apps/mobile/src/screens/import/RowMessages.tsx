import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { importNotesCsv, refusedRowsCsv, type ImportPlan } from '@hei/register';
import { groupBy } from '@hei/shared';
import { Card, GrowingList, LinkRow, SaveCsvButton, Text } from '../../components';

const KINDS = {
  refused: { list: 'problems', icon: 'alert-circle', tone: 'fail', fileName: 'rows-not-imported', csv: refusedRowsCsv },
  notes: { list: 'notes', icon: 'information-circle', tone: 'warning', fileName: 'import-notes', csv: importNotesCsv },
} as const;

function MessageCard({ plan, kind }: { plan: ImportPlan; kind: keyof typeof KINDS }): ReactElement | null {
  const { t } = useTranslation();
  const { list, icon, tone, fileName, csv } = KINDS[kind];
  const rows = useMemo(() => [...groupBy(plan[list], ({ row }) => row)], [plan, list]);
  if (rows.length === 0) return null;
  return (
    <Card title={t(`importScreen.${kind}`, { count: rows.length })} testID={`import-${kind}`}>
      <Text tone="secondary">{t(`importScreen.${kind}Hint`)}</Text>
      <GrowingList items={rows}>
        {([row, messages]) => (
          <LinkRow
            key={row}
            icon={icon}
            tone={tone}
            title={[t('importScreen.row', { row }), messages[0].tagNo].filter(Boolean).join(' · ')}
            subtitle={messages.map(({ message }) => message).join('\n')}
          />
        )}
      </GrowingList>
      <SaveCsvButton
        label={t('importScreen.saveRefused')}
        fileName={fileName}
        csv={() => csv(plan)}
        testID={`import-save-${kind}`}
      />
    </Card>
  );
}

/** The rows that cannot be imported, and then what was not taken as it stands from those that can. */
export function RowMessages({ plan }: { plan: ImportPlan }): ReactElement {
  return (
    <>
      <MessageCard plan={plan} kind="refused" />
      <MessageCard plan={plan} kind="notes" />
    </>
  );
}
