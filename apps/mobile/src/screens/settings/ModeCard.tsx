import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../components';
import { useMode } from '../../hooks/useMode';
import { ModeSummary } from '../mode/ModeSummary';
import { SyncNowButton } from '../sync/SyncNowButton';

export function ModeCard(): ReactElement {
  const { t } = useTranslation();
  const { mode, backendUrl = '' } = useMode();
  return (
    <Card testID="current-mode">
      <Text variant="label" tone="secondary">
        {t('settings.mode')}
      </Text>
      <ModeSummary mode={mode} summary={t(`settings.modeHints.${mode}`, { backendUrl })} />
      {mode === 'sync' && <SyncNowButton />}
    </Card>
  );
}
