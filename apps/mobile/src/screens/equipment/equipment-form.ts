import { z } from 'zod';
import {
  EQUIPMENT_FIELDS,
  equipmentInputSchema,
  readUid,
  t,
  type Concept,
  type EquipmentInput,
  type UidReadings,
} from '@hei/shared';

type Fields = EquipmentInput;

export type EquipmentValues = { [Name in keyof Required<Fields>]: Fields[Name] | undefined } & {
  protection: Concept[];
  /** The reading chosen for a UID that could run either way. */
  uidOrder: string | undefined;
};

export const equipmentFormSchema = equipmentInputSchema.extend({ uidOrder: z.string(t('validation.choose')) });

export function valuesOf(item: Partial<Fields>): EquipmentValues {
  return {
    ...(Object.fromEntries(EQUIPMENT_FIELDS.map(({ name }) => [name, item[name]])) as EquipmentValues),
    protection: item.protection ?? [],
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
  if (readings.length < 2) return { rfidUid: readings[0] ?? unlessBlank(values.rfidUid), uidOrder: '' };
  const chosen = readings.find((uid) => uid === values.uidOrder);
  return { rfidUid: chosen, uidOrder: chosen };
}

function unlessBlank(text: string | undefined): string | undefined {
  return text?.trim() || undefined;
}

export function toInput(values: EquipmentValues): EquipmentValues {
  return {
    ...values,
    ...uidOf(values),
    description: values.description ?? '',
    manufacturer: unlessBlank(values.manufacturer),
    model: unlessBlank(values.model),
    serial: unlessBlank(values.serial),
    marking: unlessBlank(values.marking),
    certNo: unlessBlank(values.certNo),
  };
}
