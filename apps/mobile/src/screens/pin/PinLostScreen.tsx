import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CentredCard } from '../../components';
import { ClosedResetScreen } from '../../features/reset/ClosedResetScreen';
import { useModeMachine } from '../../hooks/useMode';
import { RecoverScreen } from './RecoverScreen';

/** The register is here but its PIN is not, as on an iPhone that was restored from a device backup. */
export function PinLostScreen(): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  const [step, setStep] = useState<'recover' | 'reset'>();
  const cancel = (): void => setStep(undefined);
  if (step === 'recover') return <RecoverScreen reason="pin-lost" onCancel={cancel} />;
  if (step === 'reset') return <ClosedResetScreen reason="pin-lost" onCancel={cancel} />;
  return (
    <CentredCard
      icon="key-outline"
      tone="warning"
      title={t('modes.blocked.pin-lost.title')}
      subtitle={t('modes.blocked.pin-lost.body')}
      testID="blocked-pin-lost"
    >
      <Button label={t('pin.recovery.use')} testID="use-recovery-code" onPress={() => setStep('recover')} />
      <Button variant="outlined" icon="refresh" label={t('common.retry')} testID="try-again" onPress={machine.launch} />
      <Button variant="plain" label={t('modes.lastResort')} testID="open-reset" onPress={() => setStep('reset')} />
    </CentredCard>
  );
}
