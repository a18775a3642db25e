import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countHoldings } from '@hei/register';
import { Callout, Card, QueryView, Text, Tiles } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { SaveBackupButton } from '../backup/SaveBackupButton';
import type { BackupJobState } from '../backup/useBackupJob';

const KINDS = ['sites', 'equipment', 'lots', 'inspections', 'faults', 'drafts'] as const;

export function OnlyCopyWarning({ backup }: { backup: BackupJobState }): ReactElement {
  const { t } = useTranslation();
  const holdings = useRegisterQuery(countHoldings);
  return (
    <>
      <Callout
        tone="fail"
        title={t('reset.onlyCopy.title')}
        message={t('reset.onlyCopy.body')}
        testID="reset-warning"
      />
      <QueryView query={holdings}>
        {(counts) => (
          <Tiles
            tiles={KINDS.map((kind) => ({
              label: t(`reset.counts.${kind}`),
              value: counts[kind],
              testID: `reset-${kind}`,
            }))}
          />
        )}
      </QueryView>
      <Card title={t('reset.backUp.title')}>
        <Text>{t('reset.backUp.body')}</Text>
        {!!holdings.data?.drafts && <Text>{t('reset.backUp.drafts')}</Text>}
        <SaveBackupButton job={backup} />
      </Card>
    </>
  );
}
