import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Callout, CentredCard } from '../../components';
import { useModeMachine } from '../../hooks/useMode';
import type { Blocker } from '../../mode/mode.types';
import { ClosedResetScreen } from '../reset/ClosedResetScreen';

export function BlockedScreen({ blocker, detail }: { blocker: Blocker; detail: string }): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  const [isResetting, setResetting] = useState(false);
  if (isResetting) return <ClosedResetScreen reason="blocked" onCancel={() => setResetting(false)} />;

  // In a browser, SQLite's worker does not recover from a failed start, and only a reload brings a newer app.
  const tryAgain = (): void => (Platform.OS === 'web' ? location.reload() : void machine.launch());
  return (
    <CentredCard
      icon="alert-circle-outline"
      tone="fail"
      title={t(`modes.blocked.${blocker}.title`)}
      subtitle={t(`modes.blocked.${blocker}.body`)}
      testID={`blocked-${blocker}`}
    >
      {detail !== '' && <Callout tone="neutral" title={t('modes.cause')} message={detail} />}
      <Button icon="refresh" label={t('common.retry')} testID="try-again" onPress={tryAgain} />
      {blocker !== 'wipe-failed' && (
        <Button
          variant="plain"
          tone="fail"
          label={t('reset.title')}
          testID="open-reset"
          onPress={() => setResetting(true)}
        />
      )}
    </CentredCard>
  );
}
