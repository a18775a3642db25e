import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { personNameSchema } from '@hei/shared';
import { Button, CentredCard, TextField } from '../../components';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useModeMachine } from '../../hooks/useMode';
import { PIN_LENGTH } from '../../mode/pin';
import { newPinSchema } from './new-pin';
import { PinField } from './PinField';
import { RecoveryCodeNote } from './RecoveryCodeNote';
import { usePinForm } from './usePinForm';

const EMPTY = { newPin: '', repeatPin: '', name: '' };
const schema = newPinSchema.safeExtend({ name: personNameSchema.optional() });

export function CreatePinScreen({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  useAndroidBack(machine.backToModeSelect);
  const { field, submit } = usePinForm(
    EMPTY,
    (values) => schema.safeParse({ ...values, name: values.name.trim() || undefined }),
    ({ newPin, name }) => machine.finishSingleDevice(newPin, name.trim()),
  );

  return (
    <CentredCard icon="keypad-outline" title={t('pin.createTitle')} subtitle={t('pin.createBody')}>
      {/* First, so that the keyboard cannot hide it until Enter has sent the form. */}
      <RecoveryCodeNote code={recoveryCode} />
      <PinField
        autoFocus
        label={t('pin.label')}
        hint={t('pin.hint', PIN_LENGTH)}
        testID="new-pin"
        {...field('newPin')}
      />
      <PinField label={t('pin.repeat')} testID="repeat-pin" {...field('repeatPin')} />
      <TextField
        optional
        label={t('settings.name')}
        hint={t('settings.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        testID="author-name"
        {...field('name')}
      />
      <Button label={t('pin.create')} testID="create-pin" onPress={submit} />
      <Button
        variant="plain"
        label={t('modes.backToSelect')}
        testID="back-to-mode-select"
        onPress={() => void machine.backToModeSelect()}
      />
    </CentredCard>
  );
}
