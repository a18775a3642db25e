import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import {
  describeAuditPack,
  listPackWarnings,
  listSites,
  makeWorkbook,
  periodSchema,
  usualPackPeriod,
  type Describe,
  type Period,
} from '@hei/register';
import { t } from '@hei/shared';
import { Callout, Card, Columns, DropdownField, Stack, Text } from '../../components';
import { PaperSizeField } from '../../features/documents/PaperSizeField';
import { SaveDocumentButton } from '../../features/documents/SaveDocumentButton';
import { SaveDescribedPdfButton } from '../../features/documents/SavePdfButton';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';
import { PeriodFields } from './PeriodFields';

const SECTIONS = ['method', 'areas', 'overdue', 'faults', 'gaps', 'lots', 'people', 'decisions'] as const;

export function AuditPack(): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState<Partial<Period>>(usualPackPeriod(today));
  const [siteId, setSiteId] = useState<string>();
  const { data: sites = [] } = useRegisterQuery(listSites);
  const { data: warnings = [] } = useRegisterQuery(listPackWarnings);
  const isValid = periodSchema.safeParse(period).success;
  const describe: Describe = (register, job) =>
    describeAuditPack(register, { ...periodSchema.parse(period), siteId }, job);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Columns minWidth={400}>
        <Card title={t('auditPack.title')} testID="audit-pack">
          {warnings.length > 0 && (
            <Callout
              tone="warning"
              title={t('auditPack.incomplete.title')}
              message={warnings.join(' ')}
              testID="pack-warnings"
            />
          )}
          <DropdownField
            label={t('reports.column.site')}
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
            noneLabel={t('auditPack.allSites')}
            value={siteId}
            onChange={setSiteId}
            testID="pack-site"
          />
          <PeriodFields period={period} onChange={setPeriod} />
          <PaperSizeField />
          <SaveDescribedPdfButton variant="filled" describe={describe} disabled={!isValid} />
          <SaveDocumentButton
            label={t('auditPack.saveTables')}
            make={(register, job) => makeWorkbook(register, describe, job)}
            disabled={!isValid}
            testID="save-pack-xlsx"
          />
        </Card>
        <Card title={t('documents.contents')}>
          <Text>{t('auditPack.intro')}</Text>
          <Stack gap="sm">
            {SECTIONS.map((name, index) => (
              <Text key={name}>
                {t('auditPack.numbered', { number: index + 1, title: t(`auditPack.section.${name}`) })}
              </Text>
            ))}
          </Stack>
          <Text tone="secondary">{t('auditPack.periodHint')}</Text>
        </Card>
      </Columns>
    </ScrollView>
  );
}
