import { z } from 'zod';
import { t } from '../i18n';
import { daySchema, idSchema, instantSchema, MAX_NAME_LENGTH, oneOf, requiredText } from '../types/fields';
import { GRADES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const MAX_PACK_ITEMS = 5000;

export const workPackInputSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  /** The day by which the work is to be done. It is no due date. */
  finishBy: daySchema,
  /** The name that their inspections bear. */
  inspector: requiredText(MAX_NAME_LENGTH),
  /** The least grade that does the work. Left out, it is each item's grade due. */
  grade: oneOf(GRADES).optional(),
  /** Earlier inspections are not this pack's work. Left out, it is the day that the pack is made. */
  countsFrom: daySchema.optional(),
});
export type WorkPackInput = z.infer<typeof workPackInputSchema>;

const workPackSchema = envelopeSchema.extend({
  ...workPackInputSchema.shape,
  countsFrom: daySchema,
  orderAt: instantSchema,
  equipmentIds: z.array(idSchema).max(MAX_PACK_ITEMS),
});
export type WorkPack = z.infer<typeof workPackSchema>;

export const workPackType: RecordType<WorkPack> = {
  schema: workPackSchema,
  merge: { kind: 'editable', groups: [['finishBy', 'countsFrom']] },
  plural: 'work-packs',
  kindName: (count) => t('packs.record.kind', { count }),
  name: ({ name }) => name,
  title: (name) => t('packs.record.title', { name }),
  refersTo: {},
  foundBy: [],
  affects: ({ equipmentIds }) => equipmentIds.map((id) => ({ scope: 'item', id })),
  photos: () => [],
};
