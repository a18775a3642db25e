import { correctNameplate, getEquipmentDetail, replaceUnit, type EquipmentDetail } from '@hei/register';
import { equipmentInputSchema, NAMEPLATE_FIELDS, noteText } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, FormScreen, QueryScreen, TextField } from '../../components';
import { changedValues, fieldValues, withoutBlanks } from '../../features/equipment/field-values';
import { NameplateFields } from '../../features/equipment/NameplateFields';
import { useSignedForm } from '../../features/people/useSignedForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';

const nameplateSchema = equipmentInputSchema.partial();

function Correction({ detail: { equipment, area } }: { detail: EquipmentDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [before] = useState(() => fieldValues(equipment, NAMEPLATE_FIELDS));
  const form = useSignedForm({
    initialValues: before,
    schema: nameplateSchema,
    toInput: withoutBlanks,
    save: (register, input, options) =>
      correctNameplate(register, equipment.id, changedValues(withoutBlanks(before), input), options),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen title={t('fieldWork.correct.title')} subtitle={equipment.tagNo} form={form}>
      <Callout message={t('fieldWork.correct.effect')} />
      <NameplateFields form={form} area={area} />
      {form.nameField}
    </FormScreen>
  );
}

export function CorrectNameplateScreen({ route }: RouteProps<'CorrectNameplate'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('fieldWork.correct.title')}
      query={useRegisterQuery(getEquipmentDetail, route.params.equipmentId)}
    >
      {(detail) => <Correction detail={detail} />}
    </QueryScreen>
  );
}

function Replacement({ detail: { equipment, area, openFaults } }: { detail: EquipmentDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useSignedForm({
    // Blank, so that the new unit inherits no rating unless someone says that it is the same.
    initialValues: { ...fieldValues({}, NAMEPLATE_FIELDS), note: '' },
    schema: nameplateSchema
      .extend({ note: noteText.optional() })
      .refine(({ marking, protection }) => marking || protection?.length, {
        path: ['marking'],
        error: t('fieldWork.replace.needsPlate'),
      }),
    toInput: withoutBlanks,
    save: (register, { note, ...nameplate }, options) =>
      replaceUnit(register, equipment.id, nameplate, { ...options, note }),
    onSaved() {
      showToast(t('fieldWork.replace.done'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t('fieldWork.replace.title')}
      subtitle={equipment.tagNo}
      submitLabel={t('fieldWork.replace.title')}
      form={form}
    >
      <Callout
        tone="warning"
        title={t('fieldWork.replace.enter')}
        message={t('fieldWork.replace.effect', { count: openFaults.length })}
      />
      <Button
        variant="outlined"
        icon="copy-outline"
        label={t('fieldWork.replace.sameModel')}
        testID="same-model"
        onPress={() => form.setValues({ ...fieldValues(equipment, NAMEPLATE_FIELDS), serial: form.values.serial })}
      />
      <NameplateFields form={form} area={area} />
      <Card>
        <TextField optional multiline label={t('fieldWork.replace.why')} {...form.field('note')} />
        {form.nameField}
      </Card>
    </FormScreen>
  );
}

export function ReplaceUnitScreen({ route }: RouteProps<'ReplaceUnit'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('fieldWork.replace.title')}
      query={useRegisterQuery(getEquipmentDetail, route.params.equipmentId)}
    >
      {(detail) => <Replacement detail={detail} />}
    </QueryScreen>
  );
}
