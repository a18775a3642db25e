import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refusedRowsCsv, type ImportPlan } from '@hei/register';
import { groupBy } from '@hei/shared';
import { Card, LinkRow, SaveCsvButton, Text } from '../../components';
import { GrowingList } from '../../components/GrowingList';

export function RefusedRows({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation();
  const rows = useMemo(() => [...groupBy(plan.problems, ({ row }) => row)], [plan]);
  if (rows.length === 0) return null;
  return (
    <Card title={t('importScreen.refused', { count: rows.length })} testID="import-refused">
      <Text tone="secondary">{t('importScreen.refusedHint')}</Text>
      <GrowingList items={rows}>
        {([row, problems]) => (
          <LinkRow
            key={row}
            icon="alert-circle"
            tone="fail"
            title={[t('importScreen.row', { row }), problems[0].tagNo].filter(Boolean).join(' · ')}
            subtitle={problems.map(({ message }) => message).join('\n')}
          />
        )}
      </GrowingList>
      <SaveCsvButton
        label={t('importScreen.saveRefused')}
        fileName="rows-not-imported"
        csv={() => refusedRowsCsv(plan)}
        testID="import-save-refused"
      />
    </Card>
  );
}
