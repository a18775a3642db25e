import type { ReactElement } from 'react';
import { useForm, type Form } from '../../hooks/useForm';
import { sign, SignatureField } from './Signature';

type Options<Values extends object, Input, Result> = Parameters<typeof useForm<Values, Input, Result>>[0];

/** A form whose record says who made it. `nameField` asks for the name, if this device has none yet. */
export function useSignedForm<Values extends object, Input, Result>(
  options: Options<Values, Input, Result>,
): Form<Values> & { nameField: ReactElement } {
  const form: Form<Values & { author: string }> = useForm<Values & { author: string }, Input, Result>({
    ...options,
    initialValues: { ...options.initialValues, author: '' },
    async save(register, input, answers) {
      await sign(register, form.values.author);
      return options.save(register, input, answers);
    },
  });
  const nameField = <SignatureField {...form.field('author')} />;
  return { ...(form as Form<Values>), nameField };
}
