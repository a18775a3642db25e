import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, CentredCard, TextField } from '../../components';
import { ClosedResetScreen } from '../../features/reset/ClosedResetScreen';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAttempt } from '../../hooks/useAttempt';
import { useModeMachine } from '../../hooks/useMode';
import { PIN_LENGTH } from '../../mode/pin';
import { newPinSchema } from './new-pin';
import { PinField } from './PinField';
import { usePinForm } from './usePinForm';

interface Props {
  reason: 'forgotten-pin' | 'pin-lost';
  onCancel(): void;
}

/** Sets a new PIN for whoever has the recovery code. Without one, it leads to App Reset. */
export function RecoverScreen({ reason, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  const [isResetting, setResetting] = useState(false);
  const { run, pending, error } = useAttempt();
  const { field, submit } = usePinForm(
    { code: '', newPin: '', repeatPin: '' },
    (values) => newPinSchema.safeParse(values),
    ({ code, newPin }) => run(() => machine.unlockWithCode(code, newPin)),
  );
  useAndroidBack(onCancel);

  if (isResetting) return <ClosedResetScreen reason={reason} onCancel={onCancel} />;
  return (
    <CentredCard icon="key-outline" title={t('pin.recovery.use')} subtitle={t('pin.recovery.useBody')}>
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        label={t('pin.recovery.label')}
        testID="typed-recovery-code"
        {...field('code')}
      />
      <PinField label={t('pin.next')} hint={t('pin.hint', PIN_LENGTH)} testID="new-pin" {...field('newPin')} />
      <PinField label={t('pin.repeat')} testID="repeat-pin" {...field('repeatPin')} />
      {error !== undefined && <Callout alert tone="fail" message={error} testID="recovery-error" />}
      <Button label={t('pin.recovery.unlock')} busy={pending} testID="recover" onPress={submit} />
      <Button variant="outlined" label={t('common.back')} testID="recover-cancel" onPress={onCancel} />
      <Button variant="plain" label={t('pin.recovery.lost')} testID="open-reset" onPress={() => setResetting(true)} />
    </CentredCard>
  );
}
