import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EPLS,
  followMarking,
  MAX_NOTE_LENGTH,
  readMarking,
  type Area,
  type Epl,
  type Equipment,
  type Rating,
} from '@hei/shared';
import { ChoiceField, CONCEPT_OPTIONS, MultiChoiceField, plainOptions, TextField } from '../../components';
import type { Form } from '../../hooks/useForm';
import { FieldsCard } from './FieldInputs';
import { SuitabilityCallout } from './SuitabilityCallout';

interface Props {
  /** Its values have a key for each of `NAMEPLATE_FIELDS`. */
  form: Pick<Form<Rating & Pick<Equipment, 'eplInferred'>>, 'values' | 'setValues' | 'field'>;
  area: Area | undefined;
}

/** The cards of a form that describe the unit. Typing its marking fills in what can be read from that. */
export function NameplateFields({ form, area }: Props): ReactElement {
  const { t } = useTranslation();
  const { marking = '', protection = [], epl, eplInferred } = form.values;
  const reading = readMarking(marking);
  const isUnread = marking.trim() !== '' && reading.protection.length === 0 && !reading.otherPlate;
  const isBegun = marking !== '' || protection.length > 0 || epl !== undefined;
  const controls = {
    marking: (
      <TextField
        optional
        label={t('fields.label.marking')}
        autoCapitalize="none"
        autoCorrect={false}
        hint={t(isUnread ? 'suitability.markingUnread' : 'suitability.markingHint')}
        maxLength={MAX_NOTE_LENGTH}
        {...form.field('marking')}
        onChange={(text) => form.setValues(followMarking(form.values, text, area?.zone))}
      />
    ),
    protection: (
      <MultiChoiceField
        label={t('equipment.form.concepts')}
        hint={protection.length === 0 ? t('suitability.conceptHint') : undefined}
        options={CONCEPT_OPTIONS}
        minWidth={210}
        {...form.field('protection')}
        value={protection}
      />
    ),
    epl: (
      <ChoiceField<Epl | 'unknown'>
        label={t('equipment.form.epl')}
        options={[...plainOptions(EPLS), { value: 'unknown', label: t('fields.unknown') }]}
        minWidth={84}
        hint={eplInferred ? t('suitability.inferred') : undefined}
        {...form.field('epl')}
        value={epl ?? 'unknown'}
        onChange={(chosen) =>
          form.setValues({ epl: chosen === 'unknown' ? undefined : chosen, eplInferred: undefined })
        }
      />
    ),
  };
  return (
    <>
      <FieldsCard section="protection" form={form} controls={controls}>
        {area && isBegun && (
          <SuitabilityCallout item={{ ...form.values, eplInferred: false }} area={area} testID="form-suitability" />
        )}
      </FieldsCard>
      <FieldsCard section="maker" form={form} />
    </>
  );
}
