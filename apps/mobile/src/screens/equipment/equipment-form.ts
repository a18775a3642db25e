import { z } from 'zod';
import {
  EQUIPMENT_FIELDS,
  equipmentInputSchema,
  readUid,
  t,
  type CustomFieldId,
  type EquipmentInput,
  type Field,
  type UidReadings,
} from '@hei/shared';
import { fieldValues, withoutBlanks, type FieldValues } from '../../features/equipment/field-values';

export type EquipmentValues = FieldValues & {
  /** The reading chosen for a UID that could run either way. */
  uidOrder: string | undefined;
};

/** A custom value that was stored before its field's kind or options changed may stay as it is. */
export function equipmentFormSchema(
  custom: Field<CustomFieldId>[],
  initial: FieldValues,
): z.ZodType<EquipmentInput & { uidOrder: string }> {
  const customSchemas = custom.map(({ name, schema }) => [
    name,
    z
      .string()
      .optional()
      .superRefine((value, context) => {
        const message = value === initial[name] ? undefined : schema.safeParse(value).error?.issues[0]?.message;
        if (message) context.addIssue(message);
      }),
  ]);
  return equipmentInputSchema.extend({
    ...(Object.fromEntries(customSchemas) as object),
    uidOrder: z.string(t('validation.choose')),
  });
}

export function valuesOf(item: FieldValues, custom: Field<CustomFieldId>[]): EquipmentValues {
  const names = [...EQUIPMENT_FIELDS, ...custom].map(({ name }) => name);
  return {
    ...fieldValues(item, names),
    status: item.status ?? 'active',
    // A UID that was stored or scanned has a known order.
    uidOrder: item.rfidUid,
  };
}

export function uidReadings({ rfidUid }: EquipmentValues): UidReadings {
  return readUid('typed', rfidUid ?? '');
}

/** Text that is no UID is passed on as it is, for the schema to refuse. */
function uidOf(values: EquipmentValues): Pick<EquipmentValues, 'rfidUid' | 'uidOrder'> {
  const readings = uidReadings(values);
  if (readings.length < 2) return { rfidUid: readings[0] ?? values.rfidUid, uidOrder: '' };
  const chosen = readings.find((uid) => uid === values.uidOrder);
  return { rfidUid: chosen, uidOrder: chosen };
}

export function toInput(values: EquipmentValues): EquipmentValues {
  const typed = withoutBlanks(values);
  return { ...typed, ...uidOf(typed), description: typed.description ?? '' };
}
