import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, Screen, Text } from '../../components';
import { useMode } from '../../hooks/useMode';
import { OnlyCopyWarning } from './OnlyCopyWarning';
import { ResetConfirmation } from './ResetConfirmation';
import { UnsentWarning } from './UnsentWarning';

export function AppResetScreen(): ReactElement {
  const { t } = useTranslation();
  const { mode } = useMode();
  return (
    <Screen title={t('reset.title')} subtitle={t('reset.subtitle', { mode: t(`modes.names.${mode}`) })}>
      {mode === 'evaluation' && (
        <Callout title={t('reset.sample.title')} message={t('reset.sample.body')} testID="reset-warning" />
      )}
      {mode === 'single' && <OnlyCopyWarning />}
      {mode === 'sync' && <UnsentWarning />}
      <Card title={t('reset.erase')}>
        <Text>{t(`reset.erases.${mode}`)}</Text>
        <ResetConfirmation />
      </Card>
    </Screen>
  );
}
