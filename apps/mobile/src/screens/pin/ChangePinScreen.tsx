import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useMode, useModeMachine } from '../../hooks/useMode';
import { PIN_LENGTH, pinSchema } from '../../mode/pin';
import { showToast } from '../../platform/toast';
import { NotFoundScreen } from '../../features/not-found/NotFoundScreen';
import { CurrentPinField } from './CurrentPinField';
import { newPinSchema } from './new-pin';
import { PinField } from './PinField';

const schema = newPinSchema.safeExtend({ pin: pinSchema });

export function ChangePinScreen(): ReactElement {
  return useMode().mode === 'single' ? <ChangePinForm /> : <NotFoundScreen />;
}

function ChangePinForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const machine = useModeMachine();
  const form = useForm({
    initialValues: { pin: '', newPin: '', repeatPin: '' },
    schema,
    save: (_register, { pin, newPin }) => machine.changePin(pin, newPin),
    onSaved() {
      showToast(t('pin.changed'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('pin.change')} submitLabel={t('pin.change')} form={form}>
      <Card>
        <CurrentPinField form={form} field={form.field('pin')} />
        <PinField label={t('pin.next')} hint={t('pin.hint', PIN_LENGTH)} {...form.field('newPin')} />
        <PinField label={t('pin.repeat')} {...form.field('repeatPin')} onSubmitEditing={form.submit} />
      </Card>
    </FormScreen>
  );
}
