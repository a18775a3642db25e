import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { Button, CentredCard } from '../../components';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAttempt } from '../../hooks/useAttempt';
import { useModeMachine } from '../../hooks/useMode';
import { PinField } from './PinField';
import { PinWait } from './PinWait';
import { RecoverScreen } from './RecoverScreen';
import { usePinWait } from './usePinWait';

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  const [pin, setPin] = useState('');
  const [isForgotten, setForgotten] = useState(false);
  const { run, pending, error } = useAttempt();
  const wait = usePinWait(pending);
  // Back must not reach the screens that are waiting beneath the lock.
  useAndroidBack(() => BackHandler.exitApp());

  if (isForgotten) return <RecoverScreen reason="forgotten-pin" onCancel={() => setForgotten(false)} />;

  const submit = (): void => {
    if (!wait) void run(() => machine.unlock(pin).finally(() => setPin('')));
  };
  return (
    <CentredCard icon="lock-closed-outline" title={t('pin.unlockTitle')} subtitle={t('common.appName')}>
      <PinWait time={wait} />
      <PinField
        autoFocus
        label={t('pin.label')}
        value={pin}
        error={pin === '' ? error : undefined}
        testID="pin"
        onChange={setPin}
        onSubmitEditing={submit}
      />
      <Button label={t('pin.unlock')} busy={pending} disabled={!!wait} testID="unlock" onPress={submit} />
      <Button variant="plain" label={t('pin.forgotten')} testID="forgotten-pin" onPress={() => setForgotten(true)} />
    </CentredCard>
  );
}
