import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { z } from 'zod';
import type { Period } from '@hei/register';
import { addMonths, daySchema } from '@hei/shared';
import { Button, Choices, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import { InspectionReport } from './InspectionReport';
import { OverdueReport } from './OverdueReport';
import { RegisterExport } from './RegisterExport';
import { AuditPack } from './AuditPack';
import { RecordLinks } from '../../features/audit/RecordLinks';

const REPORTS = ['overdue', 'inspections', 'register', 'audit', 'records'] as const;
const addressSchema = z.object({
  report: z.enum(REPORTS).optional().catch(undefined),
  from: daySchema.optional().catch(undefined),
  to: daySchema.optional().catch(undefined),
  sort: z.string().optional().catch(undefined),
});

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [address, setAddress] = useUrlFilter(addressSchema.parse);
  const { report = 'overdue', sort, from = addMonths(today, -1), to = today } = address;
  // Kept here too, since a date that is half typed is blank, which in the address would mean the usual one.
  const [period, setPeriod] = useState<Partial<Period>>({ from, to });
  const sorting = { sort, onSort: (next: string) => setAddress({ ...address, sort: next }) };

  function changePeriod(next: Partial<Period>): void {
    setPeriod(next);
    setAddress({ ...address, ...next });
  }

  return (
    <Screen
      title={t('reports.title')}
      scroll={false}
      testID="reports-screen"
      actions={
        <Button
          variant="outlined"
          icon="time-outline"
          label={t('asAt.open')}
          testID="open-as-at"
          onPress={() => navigation.navigate('AsAt')}
        />
      }
    >
      <Choices
        label={t('reports.choose')}
        options={REPORTS.map((value) => ({ value, label: t(`reports.name.${value}`) }))}
        value={report}
        minWidth={100}
        onChange={(next) => setAddress({ ...address, report: next, sort: undefined })}
        testID="report"
      />
      {report === 'overdue' && <OverdueReport {...sorting} />}
      {report === 'inspections' && (
        <InspectionReport {...sorting} sort={sort ?? '-date'} period={period} onChange={changePeriod} />
      )}
      {report === 'register' && <RegisterExport />}
      {report === 'audit' && <AuditPack />}
      {report === 'records' && (
        <ScrollView>
          <RecordLinks />
        </ScrollView>
      )}
    </Screen>
  );
}
