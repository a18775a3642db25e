import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, Screen, Text } from '../../components';
import { useMode } from '../../hooks/useMode';
import { useBackupJob } from '../backup/useBackupJob';
import { OnlyCopyWarning } from './OnlyCopyWarning';
import { ResetConfirmation } from './ResetConfirmation';
import { UnsentWarning } from './UnsentWarning';

export function AppResetScreen(): ReactElement {
  const { t } = useTranslation();
  const { mode } = useMode();
  const backup = useBackupJob();
  return (
    <Screen title={t('reset.title')} subtitle={t('reset.subtitle', { mode: t(`modes.names.${mode}`) })}>
      {mode === 'evaluation' && (
        <Callout title={t('reset.sample.title')} message={t('reset.sample.body')} testID="reset-warning" />
      )}
      {mode === 'single' && <OnlyCopyWarning backup={backup} />}
      {mode === 'sync' && <UnsentWarning />}
      <Card title={t('reset.erase')}>
        <Text>{t(`reset.erases.${mode}`)}</Text>
        {backup.pending ? <Callout tone="warning" message={t('reset.backUp.wait')} /> : <ResetConfirmation />}
      </Card>
    </Screen>
  );
}
