import { useFormik } from 'formik';
import type { ComponentProps } from 'react';
import type { z } from 'zod';
import { problemsOf } from '@hei/shared';
import type { TextField } from '../../components';

interface PinForm<Name> {
  submit(): void;
  field(name: Name): Omit<ComponentProps<typeof TextField>, 'label'>;
}

/** For the forms that come before a register is open, where `useForm` cannot run. */
export function usePinForm<Name extends string>(
  initialValues: Record<Name, string>,
  check: (values: Record<Name, string>) => { error?: z.ZodError },
  onSubmit: (values: Record<Name, string>) => Promise<void>,
): PinForm<Name> {
  const form = useFormik({
    initialValues,
    validate(values) {
      const { error } = check(values);
      return Object.fromEntries((error ? problemsOf(error) : []).map(({ field, message }) => [field, message]));
    },
    onSubmit,
  });
  const submit = (): void => void form.submitForm();
  return {
    submit,
    field: (name) => ({
      value: form.values[name],
      error: form.submitCount > 0 ? (form.errors[name] as string | undefined) : undefined,
      onChange: (text) => void form.setFieldValue(name, text),
      onSubmitEditing: submit,
    }),
  };
}
