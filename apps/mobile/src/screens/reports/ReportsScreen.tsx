import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@hei/register';
import { addMonths } from '@hei/shared';
import { Choices, Screen } from '../../components';
import { useToday } from '../../hooks/useToday';
import { InspectionReport } from './InspectionReport';
import { OverdueReport } from './OverdueReport';
import { RegisterExport } from './RegisterExport';

const REPORTS = ['overdue', 'inspections', 'register'] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [report, setReport] = useState<(typeof REPORTS)[number]>('overdue');
  const [period, setPeriod] = useState<Partial<Period>>({ from: addMonths(today, -1), to: today });

  return (
    <Screen title={t('reports.title')} scroll={false} testID="reports-screen">
      <Choices
        label={t('reports.choose')}
        options={REPORTS.map((value) => ({ value, label: t(`reports.name.${value}`) }))}
        value={report}
        minWidth={100}
        onChange={setReport}
        testID="report"
      />
      {report === 'overdue' && <OverdueReport />}
      {report === 'inspections' && <InspectionReport period={period} onChange={setPeriod} />}
      {report === 'register' && <RegisterExport />}
    </Screen>
  );
}
