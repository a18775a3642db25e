import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Callout, CentredCard, Text } from '../../components';
import { useModeMachine } from '../../hooks/useMode';
import type { Blocker } from '../../mode/mode.types';
import { ClosedResetScreen } from '../../features/reset/ClosedResetScreen';

export function BlockedScreen({ blocker, detail }: { blocker: Blocker; detail: string }): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  const [isResetting, setResetting] = useState(false);
  const title = t(`modes.blocked.${blocker}.title`);
  const body = t(`modes.blocked.${blocker}.body`);
  const testID = `blocked-${blocker}`;
  // Neither another try nor a reset can help at such an address.
  if (blocker === 'insecure-address')
    return (
      <CentredCard icon="lock-open-outline" tone="warning" title={title} testID={testID}>
        <Text>{body}</Text>
      </CentredCard>
    );

  const canReset = blocker !== 'wipe-failed';
  if (canReset && isResetting) return <ClosedResetScreen reason={blocker} onCancel={() => setResetting(false)} />;

  const isWeb = Platform.OS === 'web';
  const needsUpdate = blocker === 'newer-database';
  // In a browser, SQLite's worker does not recover from a failed start, and only a reload brings a newer app.
  const tryAgain = (): void => (isWeb ? location.reload() : void machine.launch());
  return (
    <CentredCard
      icon={needsUpdate ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
      tone={needsUpdate ? 'primary' : 'fail'}
      title={title}
      subtitle={body}
      testID={testID}
    >
      {needsUpdate && <Text>{t(isWeb ? 'modes.update.browser' : 'modes.update.phone')}</Text>}
      {detail !== '' && <Callout tone="neutral" title={t('modes.cause')} message={detail} />}
      <Button icon="refresh" label={t('common.retry')} testID="try-again" onPress={tryAgain} />
      {canReset && (
        <Button variant="plain" label={t('modes.lastResort')} testID="open-reset" onPress={() => setResetting(true)} />
      )}
    </CentredCard>
  );
}
