import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createCustomField, deleteCustomField, getCustomField, updateCustomField } from '@hei/register';
import {
  changedFields,
  CUSTOM_FIELD_KINDS,
  customFieldInputSchema,
  type CustomField,
  type CustomFieldInput,
} from '@hei/shared';
import { Button, Card, ChoiceField, EditHistory, FormScreen, QueryScreen, TextField } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';

type Values = Omit<CustomFieldInput, 'options'> & { options: string };

function toInput({ name, kind, options }: Values): CustomFieldInput {
  const lines = options.split('\n').map((line) => line.trim());
  return { name, kind, options: kind === 'choice' ? [...new Set(lines.filter(Boolean))] : undefined };
}

function CustomFieldForm({ field }: { field?: CustomField }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const command = useCommand();
  const [initialValues] = useState<Values>({
    name: field?.name ?? '',
    kind: field?.kind ?? 'text',
    options: field?.options?.join('\n') ?? '',
  });
  const form = useForm({
    initialValues,
    schema: customFieldInputSchema,
    toInput,
    async save(register, input) {
      if (field) await updateCustomField(register, field.id, changedFields(toInput(initialValues), input));
      else await createCustomField(register, input);
    },
    onSaved() {
      showToast(t('customFields.saved'));
      navigation.goBack();
    },
  });

  async function remove({ id, name }: CustomField): Promise<void> {
    const agreed = await confirm({
      title: t('customFields.deleteTitle', { name }),
      message: t('customFields.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed || !(await command.run((register) => deleteCustomField(register, id))).ok) return;
    showToast(t('customFields.deleted', { name }));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(field ? 'customFields.edit' : 'customFields.new')}
      testID="custom-field-edit-screen"
    >
      <Card>
        <TextField label={t('changes.field.name')} autoFocus={!field} {...form.field('name')} />
        <ChoiceField
          label={t('changes.field.kind')}
          hint={field && t('customFields.kindHint')}
          options={CUSTOM_FIELD_KINDS.map((value) => ({ value, label: t(`customFields.kind.${value}`) }))}
          minWidth={120}
          {...form.field('kind')}
        />
        {form.values.kind === 'choice' && (
          <TextField
            multiline
            label={t('changes.field.options')}
            hint={t('customFields.optionsHint')}
            {...form.field('options')}
          />
        )}
      </Card>
      {field && <EditHistory record={field} />}
      {field && (
        <Button
          variant="outlined"
          tone="fail"
          icon="trash-outline"
          label={t('customFields.delete')}
          testID="delete-custom-field"
          onPress={() => void remove(field)}
        />
      )}
    </FormScreen>
  );
}

export function CustomFieldEditScreen({ route }: RouteProps<'CustomFieldEdit'>): ReactElement {
  const { t } = useTranslation();
  const fieldId = route.params?.fieldId;
  const query = useRegisterQuery(getCustomField, fieldId ?? SKIP);
  if (!fieldId) return <CustomFieldForm />;
  return (
    <QueryScreen title={t('customFields.edit')} query={query}>
      {(field) => <CustomFieldForm field={field} />}
    </QueryScreen>
  );
}
