import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../components';
import { useMode, useModeMachine } from '../../hooks/useMode';
import { ModeSummary } from '../../features/modes/ModeSummary';
import { SyncNowButton } from '../../features/sync/SyncNowButton';

export function ModeCard(): ReactElement {
  const { t } = useTranslation();
  const { mode, backendUrl = '' } = useMode();
  const machine = useModeMachine();
  return (
    <Card testID="current-mode">
      <Text variant="label" tone="secondary">
        {t('settings.mode')}
      </Text>
      <ModeSummary mode={mode} summary={t(`settings.modeHints.${mode}`, { backendUrl })} />
      {mode === 'sync' && <SyncNowButton />}
      {mode === 'single' && (
        <Button
          variant="outlined"
          icon="lock-closed-outline"
          label={t('pin.lockNow')}
          testID="lock-now"
          onPress={machine.lock}
        />
      )}
    </Card>
  );
}
