import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, FormScreen, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useMode, useModeMachine } from '../../hooks/useMode';
import { pinSchema } from '../../mode/pin';
import { showToast } from '../../platform/toast';
import { NotFoundScreen } from '../../features/not-found/NotFoundScreen';
import { CurrentPinField } from './CurrentPinField';
import { RecoveryCodeNote } from './RecoveryCodeNote';

const schema = z.object({ pin: pinSchema });

export function RecoveryCodeScreen(): ReactElement {
  return useMode().mode === 'single' ? <RecoveryCodeForm /> : <NotFoundScreen />;
}

function RecoveryCodeForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const machine = useModeMachine();
  const queries = useQueryClient();
  const [code] = useState(machine.newRecoveryCode);
  const form = useForm({
    initialValues: { pin: '' },
    schema,
    save: (_register, { pin }) => machine.replaceRecoveryCode(pin, code),
    onSaved() {
      // The code is kept outside the register, so no write tells Home about it.
      void queries.invalidateQueries();
      showToast(t('pin.recovery.replaced'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('settings.links.RecoveryCode.title')} submitLabel={t('pin.recovery.replace')} form={form}>
      <RecoveryCodeNote code={code} />
      <Card>
        <Text>{t('pin.recovery.replaceBody')}</Text>
        <CurrentPinField form={form} field={form.field('pin')} />
      </Card>
    </FormScreen>
  );
}
