import { useFormik } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { personNameSchema, problemsOf } from '@hei/shared';
import { Button, CentredCard, TextField } from '../../components';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useModeMachine } from '../../hooks/useMode';
import { PIN_LENGTH } from '../../mode/pin';
import { newPinSchema } from './new-pin';
import { PinField } from './PinField';

const EMPTY = { newPin: '', repeatPin: '', name: '' };
const schema = newPinSchema.safeExtend({ name: personNameSchema.optional() });

function validate(values: typeof EMPTY): Record<string, string> {
  const { error } = schema.safeParse({ ...values, name: values.name.trim() || undefined });
  return Object.fromEntries((error ? problemsOf(error) : []).map(({ field, message }) => [field, message]));
}

export function CreatePinScreen(): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  useAndroidBack(machine.backToModeSelect);
  const form = useFormik({
    initialValues: EMPTY,
    validate,
    onSubmit: ({ newPin, name }) => machine.finishSingleDevice(newPin, name.trim()),
  });
  const submit = (): void => void form.submitForm();
  const field = (name: keyof typeof EMPTY): Omit<ComponentProps<typeof TextField>, 'label'> => ({
    value: form.values[name],
    error: form.submitCount > 0 ? form.errors[name] : undefined,
    onChange: (text) => void form.setFieldValue(name, text),
    onSubmitEditing: submit,
  });

  return (
    <CentredCard icon="keypad-outline" title={t('pin.createTitle')} subtitle={t('pin.createBody')}>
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
