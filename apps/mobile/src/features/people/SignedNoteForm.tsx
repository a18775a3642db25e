import { getAuthor, setAuthor, type CommitOptions, type Register } from '@hei/register';
import { explanationSchema, personNameSchema } from '@hei/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ProblemsCallout, Stack, TextField } from '../../components';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { showToast } from '../../platform/toast';
import type { Tone } from '../../theme';

const schema = z.object({ note: explanationSchema, author: personNameSchema.optional() });

interface Props {
  label: string;
  hint: string;
  submitLabel: string;
  savedMessage: string;
  tone?: Tone;
  autoFocus?: boolean;
  save(register: Register, note: string, options: CommitOptions): Promise<void>;
  /** Goes under the button. */
  children?: ReactNode;
}

/** For an act that needs a reason and records who did it. It asks for the name if this device has none yet. */
export function SignedNoteForm(props: Props): ReactElement {
  const { label, hint, submitLabel, savedMessage, tone, autoFocus, save, children } = props;
  const { t } = useTranslation();
  const needsName = useRegisterQuery(getAuthor).data === '';
  const form = useForm({
    initialValues: { note: '', author: '' },
    schema,
    toInput: ({ note, author }) => ({ note, author: needsName ? author : undefined }),
    async save(register, { note, author }, options) {
      if (author) await setAuthor(register, author);
      await save(register, note, options);
    },
    onSaved: () => showToast(savedMessage),
  });
  useLeaveGuard(form.hasUnsavedChanges);
  return (
    <Stack>
      <TextField multiline autoFocus={autoFocus} label={label} hint={hint} {...form.field('note')} />
      {needsName && (
        <TextField
          autoComplete="name"
          autoCapitalize="words"
          label={t('inspection.yourName')}
          hint={t('inspection.nameHint')}
          {...form.field('author')}
        />
      )}
      <ProblemsCallout problems={form.generalProblems} />
      <Button tone={tone} label={submitLabel} busy={form.pending} testID="save-note" onPress={form.submit} />
      {children}
    </Stack>
  );
}
