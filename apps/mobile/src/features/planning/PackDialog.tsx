import { listInspectorNames, type Register } from '@hei/register';
import { personKey, t, workPackInputSchema, type WorkPackInput } from '@hei/shared';
import type { ReactElement, ReactNode } from 'react';
import { Choices, DateField, TextField } from '../../components';
import { FormDialog } from '../../components/FormDialog';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useSignedForm } from '../people/useSignedForm';

const NAMES_OFFERED = 6;

interface Props<Result> {
  title: string;
  pack: Partial<WorkPackInput>;
  save(register: Register, input: WorkPackInput): Promise<Result>;
  onSaved(result: Result): void;
  onDismiss(): void;
  /** Goes above the fields. */
  children?: ReactNode;
}

export function PackDialog<Result>({ title, pack, save, onSaved, onDismiss, children }: Props<Result>): ReactElement {
  const { name = '', inspector = '', finishBy, countsFrom, grade } = pack;
  const initialValues = { name, inspector, finishBy, countsFrom, grade };
  const form = useSignedForm({ initialValues, schema: workPackInputSchema, save, onSaved });
  const names = useRegisterQuery(listInspectorNames).data ?? [];
  const typed = form.values.inspector;
  const isOffered = names.slice(0, NAMES_OFFERED).includes(typed);
  const offered = names.filter((one) => isOffered || personKey(one).includes(personKey(typed))).slice(0, NAMES_OFFERED);
  const isUnknown = typed.trim() !== '' && !names.some((one) => personKey(one) === personKey(typed));
  return (
    <FormDialog title={title} form={form} onDismiss={onDismiss}>
      {children}
      <TextField label={t('packs.name')} {...form.field('name')} />
      {countsFrom && (
        <DateField label={t('packs.countsFrom')} hint={t('packs.countsFromHint')} {...form.field('countsFrom')} />
      )}
      <DateField label={t('packs.finishBy')} hint={t('packs.movesNothing')} {...form.field('finishBy')} />
      <TextField
        label={t('packs.inspector')}
        hint={t(isUnknown ? 'packs.unknownInspector' : 'packs.inspectorHint')}
        autoCapitalize="words"
        {...form.field('inspector')}
      />
      {offered.length > 0 && (
        <Choices
          label={t('packs.knownNames')}
          options={offered.map((value) => ({ value, label: value }))}
          value={typed}
          minWidth={130}
          testID="known-inspector"
          onChange={(chosen) => form.setValues({ inspector: chosen })}
        />
      )}
      {form.nameField}
    </FormDialog>
  );
}
