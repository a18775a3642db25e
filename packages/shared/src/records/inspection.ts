import { z } from 'zod';
import { otherDefectSchema, photoList, photosIn, remarkSchema } from '../checklists/findings';
import { t } from '../i18n';
import { daySchema, idSchema, instantSchema, noteText, oneOf, personText } from '../types/fields';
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
  remarks: z.array(remarkSchema).max(500),
  /** The places in `answers` that Pass the rest filled. */
  passedWithTheRest: z.array(z.int().nonnegative()).max(500).optional(),
  /** What no check names. Each fails the inspection and has a fault. */
  otherDefects: z.array(otherDefectSchema).max(500).optional(),
  photos: photoList.optional(),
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
  photos: ({ remarks, otherDefects = [], photos }) => [...remarks, ...otherDefects, { photos }].flatMap(photosIn),
};
