import { getAuthor, setAuthor, type Register } from '@hei/register';
import { parseOrRefuse, personNameSchema, t } from '@hei/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { TextField } from '../../components';
import type { FieldBinding } from '../../hooks/useForm';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

const signatureSchema = z.object({ author: personNameSchema });

/** Keeps the name that was typed, if this device has none yet. A blank one is refused at the form's `author` field. */
export async function sign(register: Register, author: string): Promise<void> {
  if (!(await getAuthor(register))) await setAuthor(register, parseOrRefuse(signatureSchema, { author }).author);
}

/** Asks who is acting, if this device does not know yet. */
export function SignatureField(binding: FieldBinding<string>): ReactElement | null {
  if (useRegisterQuery(getAuthor).data !== '') return null;
  return (
    <TextField
      autoComplete="name"
      autoCapitalize="words"
      label={t('inspection.yourName')}
      hint={t('inspection.nameHint')}
      {...binding}
    />
  );
}
