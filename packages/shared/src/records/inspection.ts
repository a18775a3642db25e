import { z } from 'zod';
import { t } from '../i18n';
import { daySchema, idSchema, instantSchema, noteText, oneOf, personText, sha256Schema } from '../types/fields';
import { ANSWERS, GRADES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const inspectionSchema = envelopeSchema.extend({
  equipmentId: idSchema,
  grade: oneOf(GRADES),
  dueGrade: oneOf(GRADES),
  inspector: personText,
  performedAt: instantSchema,
  performedOn: daySchema,
  result: oneOf(['pass', 'fail']),
  /** The open cycle that had picked the item. An inspection that has one is sampled. */
  cycleId: idSchema.optional(),
  /** The failed inspections that had the item recalled when this one was made. */
  recallIds: z.array(idSchema).optional(),
  fromScan: z.boolean(),
  notes: noteText.optional(),
  checklistId: idSchema,
  /** One for each check of the checklist, in its order. */
  answers: z.array(oneOf(ANSWERS)).max(500),
  remarks: z.array(z.object({ checkId: idSchema, note: noteText.optional(), photo: sha256Schema.optional() })).max(500),
  voided: z.object({ at: instantSchema, by: personText, reason: noteText }).optional(),
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const inspectionType: RecordType<Inspection> = {
  schema: inspectionSchema,
  merge: {
    kind: 'editable',
    isFinal: ({ voided }) => voided !== undefined,
    only: { fields: ['voided'], refusal: t('changes.inspectionChanged') },
  },
  plural: 'inspections',
  kindName: (count) => t('records.inspection.kind', { count }),
  name: ({ equipmentId }) => ({ entity: 'equipment', id: equipmentId }),
  title: (name) => t('records.inspection.title', { name }),
  refersTo: { equipmentId: 'equipment', cycleId: 'cycle', checklistId: 'checklist' },
  foundBy: ['equipmentId', 'performedOn'],
  affects: ({ equipmentId }) => [{ scope: 'sampled-item', id: equipmentId }],
  photos: ({ remarks }) => remarks.flatMap(({ photo }) => photo ?? []),
};
