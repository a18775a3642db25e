import type { z } from 'zod';
import { t } from '../i18n';
import { daySchema } from '../types/fields';
import { groupBy } from '../utils/collections';
import { withCustomValues, type CustomValues } from './custom-field';
import { envelopeSchema } from './envelope';
import { FIELD_DESCRIPTIONS } from './equipment-fields';
import type { Field } from './field';
import type { RecordType } from './record-type';

export { verdictInputSchema, type VerdictInput } from './equipment-fields';

type Descriptions = typeof FIELD_DESCRIPTIONS;
export type EquipmentFieldName = keyof Descriptions;

/** The built-in fields, in the order of the form. One with no label fails to compile here. */
export const EQUIPMENT_FIELDS: readonly Field<EquipmentFieldName>[] = (
  Object.keys(FIELD_DESCRIPTIONS) as EquipmentFieldName[]
).map((name) => ({ ...FIELD_DESCRIPTIONS[name], name, label: t(`fields.label.${name}`) }));

export const EQUIPMENT_FIELD = Object.fromEntries(EQUIPMENT_FIELDS.map((field) => [field.name, field])) as {
  [Name in EquipmentFieldName]: Field<Name>;
};

const namesOf = (fields: Field<EquipmentFieldName>[]): EquipmentFieldName[] => fields.map(({ name }) => name);

/** What describes the physical unit, and changes when it is replaced. */
export const NAMEPLATE_FIELDS = namesOf(
  EQUIPMENT_FIELDS.filter(({ section }) => section === 'protection' || section === 'maker'),
);

/** The part of a nameplate that an engineer assesses: its marking, ratings and certificate. */
export const ASSESSED_FIELDS: string[] = namesOf(EQUIPMENT_FIELDS.filter(({ section }) => section === 'protection'));

export const EQUIPMENT_MERGE_GROUPS = [...groupBy(EQUIPMENT_FIELDS, ({ mergeGroup }) => mergeGroup)].flatMap(
  ([group, fields]) => (group ? [namesOf(fields)] : []),
);

/** Adds to a change the rest of each merge group that it touches, as `item` has them. */
export function withMergeGroups<Item extends Partial<Equipment>>(changed: Item, item: Item): Item {
  const names = EQUIPMENT_MERGE_GROUPS.filter((group) => group.some((name) => name in changed)).flat();
  return { ...changed, ...Object.fromEntries(names.map((name) => [name, item[name]])) };
}

/** The built-in fields only: parsing with it drops custom values. */
export const equipmentSchema = envelopeSchema.extend({
  ...(Object.fromEntries(EQUIPMENT_FIELDS.map(({ name, schema }) => [name, schema])) as {
    [Name in EquipmentFieldName]: Descriptions[Name]['schema'];
  }),
  createdOn: daySchema,
});
export type Equipment = z.infer<typeof equipmentSchema> & CustomValues;

export const equipmentType: RecordType<Equipment> = {
  schema: withCustomValues(equipmentSchema),
  merge: { kind: 'editable', groups: EQUIPMENT_MERGE_GROUPS },
  plural: 'equipment',
  kindName: (count) => t('records.equipment.kind', { count }),
  name: ({ tagNo }) => tagNo,
  title: (name) => t('records.equipment.title', { name }),
  refersTo: { areaId: 'area', lotId: 'lot' },
  foundBy: [],
  affects: ({ id }) => [{ scope: 'item', id }],
  photos: ({ photo }) => (photo ? [photo] : []),
};
