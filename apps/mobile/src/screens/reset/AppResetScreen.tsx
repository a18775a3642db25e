import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, Screen, Text } from '../../components';
import { useMode } from '../../hooks/useMode';
import { SaveBackupButton } from '../../features/backup/SaveBackupButton';
import { useBackupJob } from '../../features/backup/useBackupJob';
import { DeviceOnlyWarning } from './DeviceOnlyWarning';
import { OnlyCopyWarning } from './OnlyCopyWarning';
import { ResetConfirmation } from '../../features/reset/ResetConfirmation';
import { SampleWarning } from './SampleWarning';
import { UnsentWarning } from './UnsentWarning';

/** Each holds its children back until it has said what will go, or that it cannot tell. */
const WARNINGS = { evaluation: SampleWarning, single: OnlyCopyWarning, sync: UnsentWarning };

export function AppResetScreen(): ReactElement {
  const { t } = useTranslation();
  const { mode } = useMode();
  const backup = useBackupJob();
  const Warning = WARNINGS[mode];
  return (
    <Screen title={t('reset.title')} subtitle={t('reset.subtitle', { mode: t(`modes.names.${mode}`) })}>
      <Warning>
        <DeviceOnlyWarning />
        {mode !== 'evaluation' && (
          <Card title={t(`reset.backUp.${mode}.title`)}>
            <Text>{t(`reset.backUp.${mode}.body`)}</Text>
            <SaveBackupButton job={backup} variant={mode === 'sync' ? 'outlined' : 'filled'} />
          </Card>
        )}
        <Card title={t('reset.erase')}>
          <Text>{t(`reset.erases.${mode}`)}</Text>
          {backup.pending ? (
            <Callout tone="warning" message={t('reset.backUp.wait')} testID="reset-held" />
          ) : (
            <ResetConfirmation />
          )}
        </Card>
      </Warning>
    </Screen>
  );
}
