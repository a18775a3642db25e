import { z } from 'zod';
import { t } from '../i18n';
import {
  daySchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_TAG_LENGTH,
  conceptList,
  noteText,
  oneOf,
  requiredText,
  text,
  uidSchema,
  wholeNumber,
} from '../types/fields';
import { DUST_GROUPS, EPLS, GAS_GROUPS, GRADES, TEMP_CLASSES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const equipmentSchema = envelopeSchema.extend({
  areaId: z.string(t('validation.choose')).min(1, t('validation.choose')).max(120),
  tagNo: requiredText(MAX_TAG_LENGTH),
  description: noteText,
  manufacturer: text(MAX_NAME_LENGTH).optional(),
  model: text(MAX_NAME_LENGTH).optional(),
  serial: text(MAX_NAME_LENGTH).optional(),
  protection: conceptList,
  epl: oneOf(EPLS),
  /** The EPL was worked out from a marking that prints none. */
  eplInferred: z.boolean().optional(),
  group: oneOf([...GAS_GROUPS, ...DUST_GROUPS]).optional(),
  tempClass: oneOf(TEMP_CLASSES).optional(),
  marking: noteText.optional(),
  certNo: text(MAX_NAME_LENGTH).optional(),
  rfidUid: uidSchema.optional(),
  likelihood: wholeNumber(1, 5),
  consequence: wholeNumber(1, 5),
  lotId: idSchema.optional(),
  status: oneOf(['active', 'removed']),
  createdOn: daySchema,
  installedAt: daySchema.optional(),
  /** A typed or imported last Detailed. The schedule's `lastDetailedAt` also takes in those recorded here. */
  enteredDetailedAt: daySchema.optional(),
  importedInspection: z.object({ day: daySchema, grade: oneOf(GRADES) }).optional(),
});
export type Equipment = z.infer<typeof equipmentSchema>;

export const equipmentType: RecordType<Equipment> = {
  schema: equipmentSchema,
  merge: { kind: 'editable' },
  plural: 'equipment',
  kindName: (count) => t('records.equipment.kind', { count }),
  name: ({ tagNo }) => tagNo,
  title: (name) => t('records.equipment.title', { name }),
  refersTo: { areaId: 'area', lotId: 'lot' },
  foundBy: [],
  affects: ({ id }) => [{ scope: 'item', id }],
  photos: () => [],
};
