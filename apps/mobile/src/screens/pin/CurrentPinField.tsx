import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldBinding, FormStatus } from '../../hooks/useForm';
import { PinField } from './PinField';
import { PinWait } from './PinWait';
import { usePinWait } from './usePinWait';

/** Asks for the PIN inside the app, with the same waits as the lock. */
export function CurrentPinField({ form, field }: { form: FormStatus; field: FieldBinding<string> }): ReactElement {
  const { t } = useTranslation();
  const wait = usePinWait(form.pending);
  const isWaiting = wait !== undefined;
  // Setting a value clears its error, which is out of date once the wait is over.
  const clearError = useEffectEvent(() => field.onChange(field.value));
  useEffect(() => {
    if (!isWaiting) clearError();
  }, [isWaiting]);
  return (
    <>
      <PinWait time={wait} />
      <PinField label={t('pin.current')} {...field} onSubmitEditing={form.submit} />
    </>
  );
}
